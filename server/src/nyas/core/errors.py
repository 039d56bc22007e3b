"""The base of all domain errors, and those that belong to no single feature."""

from typing import ClassVar

from pydantic import JsonValue


class DomainError(Exception):
    """A refusal that the API returns as `{code, message, params}`.

    A subclass sets `code`, which joins the error code enum of the OpenAPI file. Keys of `params`
    are passed in snake_case and returned in camelCase.
    """

    code: ClassVar[str]
    status_code: ClassVar[int] = 409

    def __init__(self, message: str, **params: JsonValue) -> None:
        super().__init__(message)
        self.message = message
        self.params = params


class OperationError(Exception):
    """A refusal of a `nyas` command, with a message for the server's operator."""


class UnauthenticatedError(DomainError):
    code = "unauthenticated"
    status_code = 401


class ForbiddenError(DomainError):
    code = "forbidden"
    status_code = 403


class NotFoundError(DomainError):
    code = "not_found"
    status_code = 404


class MethodNotAllowedError(DomainError):
    code = "method_not_allowed"
    status_code = 405


class IdConflictError(DomainError):
    code = "id_conflict"


class ConcurrentChangeError(DomainError):
    code = "concurrent_change"


class TooLargeError(DomainError):
    code = "too_large"
    status_code = 413


class InvalidInputError(DomainError):
    """`params.fields` maps each refused field to the reason, such as `string_too_long`."""

    code = "invalid_input"
    status_code = 422


class RateLimitedError(DomainError):
    code = "rate_limited"
    status_code = 429


class InternalError(DomainError):
    code = "internal_error"
    status_code = 500


class DatabaseUnavailableError(DomainError):
    code = "database_unavailable"
    status_code = 503


class MailUnavailableError(DomainError):
    code = "mail_unavailable"
    status_code = 503


class StorageUnavailableError(DomainError):
    code = "storage_unavailable"
    status_code = 503
