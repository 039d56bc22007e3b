import re

from pydantic_core import PydanticCustomError
from stdnum.in_ import aadhaar, pan

from nyas.donors.models import TaxIdType


def normalize_tax_id(value: str, tax_id_type: TaxIdType) -> str:
    """Return `value` in upper case without separators, or raise a validation error."""
    tax_id = re.sub(r"[\s./-]", "", value).upper()
    if aadhaar.is_valid(tax_id):
        raise PydanticCustomError("aadhaar_not_stored", "Aadhaar numbers are not stored")
    if tax_id_type == TaxIdType.PAN and not pan.is_valid(tax_id):
        raise PydanticCustomError("invalid_pan", "Not a valid PAN")
    if not re.fullmatch(r"[A-Z0-9]{4,30}", tax_id):
        raise PydanticCustomError("invalid_tax_id", "Expected 4 to 30 Latin letters and digits")
    return tax_id
