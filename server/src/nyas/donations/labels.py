"""The English names that documents print for stored values."""

from nyas.donations.models import DonationType, PaymentMethod
from nyas.donors.models import TaxIdType

METHOD_LABELS = {
    PaymentMethod.CASH: "Cash",
    PaymentMethod.BANK: "Bank transfer",
    PaymentMethod.UPI: "UPI",
    PaymentMethod.CHEQUE: "Cheque",
    PaymentMethod.ONLINE: "Online",
}
TAX_ID_LABELS = {
    TaxIdType.PAN: "PAN",
    TaxIdType.PASSPORT: "Passport",
    TaxIdType.VOTER_ID: "Voter ID",
    TaxIdType.DRIVING_LICENCE: "Driving licence",
    TaxIdType.FOREIGN_TAX_NUMBER: "Tax number",
}
DONATION_TYPE_LABELS = {
    DonationType.GENERAL: "General donation",
    DonationType.CORPUS: "Corpus donation",
    DonationType.SPECIFIC_GRANT: "Specific grant",
}
