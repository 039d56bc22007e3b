from nyas.core.errors import DomainError


class DonorTaxIdConflictError(DomainError):
    code = "donor_tax_id_conflict"


class DonorTaxIdTakenError(DomainError):
    code = "donor_tax_id_taken"
