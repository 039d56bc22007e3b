from nyas.core.errors import DomainError


class NoOccurrenceError(DomainError):
    code = "no_occurrence"


class OccurrenceCancelledError(DomainError):
    code = "occurrence_cancelled"


class OccurrenceEndedError(DomainError):
    code = "occurrence_ended"


class ScheduleChangeAffectsRsvpsError(DomainError):
    """`params` holds `rsvpCount`, `dateCount` and the first few `names`."""

    code = "schedule_change_affects_rsvps"
