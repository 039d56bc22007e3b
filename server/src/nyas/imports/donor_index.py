"""Applies the rules of `donors.matching` to many rows in memory, without a query for each."""

from collections import defaultdict
from dataclasses import dataclass, replace
from typing import Any
from uuid import UUID, uuid4

from nyas.donors.matching import DonorDetails, get_missing_details, is_same_donor
from nyas.imports.cells import fold_text


@dataclass(slots=True)
class IndexedDonor:
    id: UUID
    details: DonorDetails
    is_new: bool
    is_changed: bool = False


class DonorIndex:
    def __init__(self, known_donors: dict[UUID, DonorDetails]) -> None:
        """`known_donors` is ordered oldest first, which decides between several matches."""
        self.donors: list[IndexedDonor] = []
        self._index_by_tax_id: dict[str, int] = {}
        self._indexes_by_contact: dict[tuple[str, str], set[int]] = defaultdict(set)
        self._donors_by_details: dict[DonorDetails, IndexedDonor] = {}
        for donor_id, details in known_donors.items():
            self._add_donor(IndexedDonor(donor_id, details, is_new=False))

    def resolve_donor_id(self, details: DonorDetails) -> UUID:
        if details in self._donors_by_details:
            return self._donors_by_details[details].id
        index = self._find_index(details)
        if index is None:
            donor = IndexedDonor(uuid4(), details, is_new=True)
            self._add_donor(donor)
        else:
            donor = self.donors[index]
            missing_details: dict[str, Any] = get_missing_details(donor.details, details)
            if missing_details:
                donor.details = replace(donor.details, **missing_details)
                donor.is_changed = True
                self._add_keys(index)
        if is_same_donor(donor.details, details):
            self._donors_by_details[details] = donor
        return donor.id

    def _find_index(self, details: DonorDetails) -> int | None:
        if details.tax_id and details.tax_id in self._index_by_tax_id:
            return self._index_by_tax_id[details.tax_id]
        candidates = {
            index for key in _build_contact_keys(details) for index in self._indexes_by_contact[key]
        }
        matches = (
            index for index in candidates if is_same_donor(self.donors[index].details, details)
        )
        return min(matches, default=None)

    def _add_donor(self, donor: IndexedDonor) -> None:
        self.donors.append(donor)
        self._add_keys(len(self.donors) - 1)

    def _add_keys(self, index: int) -> None:
        details = self.donors[index].details
        if details.tax_id:
            self._index_by_tax_id[details.tax_id] = index
        for key in _build_contact_keys(details):
            self._indexes_by_contact[key].add(index)


def _build_contact_keys(details: DonorDetails) -> list[tuple[str, str]]:
    """Return keys that any two donors share whom `is_same_donor` matches by name."""
    contacts = (details.email, details.phone, details.address)
    return [(details.name.lower(), fold_text(contact)) for contact in contacts if contact]
