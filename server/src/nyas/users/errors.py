from nyas.core.errors import DomainError


class UserEmailTakenError(DomainError):
    code = "user_email_taken"


class LastSuperAdminError(DomainError):
    code = "last_super_admin"
