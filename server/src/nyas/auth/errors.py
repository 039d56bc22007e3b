from nyas.core.errors import DomainError


class CodeIncorrectError(DomainError):
    code = "code_incorrect"
    status_code = 401


class CodeExpiredError(DomainError):
    code = "code_expired"
    status_code = 401


class AccessNotGrantedError(DomainError):
    code = "access_not_granted"
    status_code = 403
