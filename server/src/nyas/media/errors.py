from nyas.core.errors import DomainError


class UnsupportedFileTypeError(DomainError):
    code = "unsupported_file_type"
    status_code = 422


class CorruptFileError(DomainError):
    code = "corrupt_file"
    status_code = 422


class TooManyPixelsError(DomainError):
    code = "too_many_pixels"
    status_code = 422
