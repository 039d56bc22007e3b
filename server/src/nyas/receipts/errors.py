from nyas.core.errors import DomainError


class ReceiptSettingsMissingError(DomainError):
    code = "receipt_settings_missing"


class ReceiptSequenceUnconfirmedError(DomainError):
    code = "receipt_sequence_unconfirmed"


class ReceiptNumberUsedError(DomainError):
    code = "receipt_number_used"


class UnprintableCharacterError(DomainError):
    code = "unprintable_character"
