from nyas.core.errors import DomainError


class VolunteerAlreadyReviewedError(DomainError):
    code = "volunteer_already_reviewed"


class VolunteerNotApprovedError(DomainError):
    code = "volunteer_not_approved"
