"""The rows in which documents describe a donor and a donation."""

from nyas import tax
from nyas.donations.labels import DONATION_TYPE_LABELS, METHOD_LABELS, TAX_ID_LABELS
from nyas.donations.models import Donation, DonationType
from nyas.donors.models import Donor
from nyas.receipts.formatting import format_address, format_date


def build_donor_rows(donor: Donor) -> list[tuple[str, str]]:
    rows = []
    if address := format_address(donor.address):
        rows.append(("Address", address))
    if donor.tax_id and donor.tax_id_type:
        rows.append((TAX_ID_LABELS[donor.tax_id_type], donor.tax_id))
    return rows


def build_donation_rows(donation: Donation, campaign_title: str | None) -> list[tuple[str, str]]:
    tax_year = tax.format_tax_year(tax.get_tax_year(donation.date))
    payment = METHOD_LABELS[donation.method]
    if donation.payment_reference:
        payment += f", reference {donation.payment_reference}"
    return [
        ("Donation date", f"{format_date(donation.date)} (tax year {tax_year})"),
        ("Paid by", payment),
        ("Purpose", format_purpose(donation.donation_type, campaign_title)),
    ]


def format_purpose(donation_type: DonationType, campaign_title: str | None) -> str:
    type_label = DONATION_TYPE_LABELS[donation_type]
    if campaign_title is None:
        return type_label
    if donation_type == DonationType.GENERAL:
        return campaign_title
    return f"{campaign_title} ({type_label.lower()})"
