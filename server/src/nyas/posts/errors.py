from nyas.core.errors import DomainError


class PostVersionConflictError(DomainError):
    code = "post_version_conflict"
