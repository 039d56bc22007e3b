from nyas.core.errors import DomainError


class BioVersionConflictError(DomainError):
    code = "bio_version_conflict"


class TestimonialRejectedError(DomainError):
    code = "testimonial_rejected"
