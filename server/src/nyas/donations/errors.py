from nyas.core.errors import DomainError


class CashLimitExceededError(DomainError):
    code = "cash_limit_exceeded"


class DonationHasReceiptError(DomainError):
    code = "donation_has_receipt"


class DonationVoidedError(DomainError):
    code = "donation_voided"


class CampaignClosedError(DomainError):
    code = "campaign_closed"


class DonationBoxHasNoReceiptError(DomainError):
    code = "donation_box_has_no_receipt"


class DonationHasPaperReceiptError(DomainError):
    code = "donation_has_paper_receipt"


class DonationHasNoReceiptError(DomainError):
    code = "donation_has_no_receipt"


class StatementTooLongError(DomainError):
    code = "statement_too_long"
