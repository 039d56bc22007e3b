"""Finds donors who are probably one person. Only a user's decision merges them."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, exists, or_, select
from sqlalchemy.orm import aliased

from nyas.donors.models import DistinctDonorPair, Donor

OtherDonor = aliased(Donor, name="other_donor")


def has_likely_duplicate() -> ColumnElement[bool]:
    # One subquery for each kind of match, so that each uses its own index.
    return or_(*(exists().where(match, _could_be_one_person()) for match in _build_matches()))


def is_likely_duplicate_of(donor_id: UUID) -> ColumnElement[bool]:
    return Donor.id.in_(
        select(OtherDonor.id)
        .join(Donor, or_(*_build_matches()))
        .where(Donor.id == donor_id, _could_be_one_person())
        .correlate(None)
    )


def _build_matches() -> list[ColumnElement[bool]]:
    return [
        OtherDonor.phone == Donor.phone,
        OtherDonor.email == Donor.email,
        and_(
            OtherDonor.name_key == Donor.name_key,
            (OtherDonor.phone == Donor.phone).is_not(False),
            (OtherDonor.email == Donor.email).is_not(False),
        ),
    ]


def _could_be_one_person() -> ColumnElement[bool]:
    is_marked_distinct = (
        exists()
        .where(
            DistinctDonorPair.donor_id == Donor.id,
            DistinctDonorPair.other_donor_id == OtherDonor.id,
        )
        .correlate_except(DistinctDonorPair)
    )
    return and_(
        OtherDonor.id != Donor.id,
        # Tax ids are unique, so two donors who both have one are two people.
        OtherDonor.tax_id.is_(None) | Donor.tax_id.is_(None),
        ~is_marked_distinct,
    )
