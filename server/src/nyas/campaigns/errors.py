from nyas.core.errors import DomainError


class CampaignTitleTakenError(DomainError):
    code = "campaign_title_taken"
