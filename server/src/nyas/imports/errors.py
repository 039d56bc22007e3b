from nyas.core.errors import DomainError


class UnreadableLedgerError(DomainError):
    """The file is not a CSV file or a workbook, or is damaged or protected by a password."""

    code = "unreadable_ledger"
    status_code = 422


class LedgerTooLargeError(DomainError):
    code = "ledger_too_large"
    status_code = 413


class ImportVoidedError(DomainError):
    code = "import_voided"
