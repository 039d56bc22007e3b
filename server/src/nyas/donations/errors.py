from nyas.core.errors import DomainError


class CashLimitExceededError(DomainError):
    code = "cash_limit_exceeded"


class DonationHasReceiptError(DomainError):
    code = "donation_has_receipt"


class DonationVoidedError(DomainError):
    code = "donation_voided"


class CampaignClosedError(DomainError):
    code = "campaign_closed"
