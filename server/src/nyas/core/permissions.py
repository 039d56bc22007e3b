"""The one table of what each role may do. It filters routes, live events and downloads."""

from dataclasses import dataclass
from enum import StrEnum
from uuid import UUID


class Role(StrEnum):
    SUPER_ADMIN = "super_admin"
    CONTENT_EDITOR = "content_editor"
    MODERATOR = "moderator"
    DEVOTEE = "devotee"


STAFF_ROLES = (Role.SUPER_ADMIN, Role.CONTENT_EDITOR, Role.MODERATOR)


class Permission(StrEnum):
    USERS = "users"
    DONATIONS = "donations"
    AUDIT = "audit"
    IMPACT_COUNTERS = "impact_counters"
    EVENTS = "events"
    BROADCASTS = "broadcasts"
    PUBLISHING = "publishing"
    COMMENTS = "comments"
    TESTIMONIALS = "testimonials"
    INBOX = "inbox"
    REGISTRATIONS = "registrations"
    VOLUNTEERS = "volunteers"


PERMISSIONS_BY_ROLE: dict[Role, tuple[Permission, ...]] = {
    Role.SUPER_ADMIN: tuple(Permission),
    Role.CONTENT_EDITOR: (Permission.EVENTS, Permission.BROADCASTS, Permission.PUBLISHING),
    Role.MODERATOR: (
        Permission.COMMENTS,
        Permission.TESTIMONIALS,
        Permission.INBOX,
        Permission.REGISTRATIONS,
        Permission.VOLUNTEERS,
    ),
    Role.DEVOTEE: (),
}


@dataclass(frozen=True)
class Actor:
    """The signed-in staff member on whose behalf a request runs."""

    user_id: UUID
    session_id: UUID
    role: Role
    display_name: str

    def has_permission(self, permission: Permission) -> bool:
        return permission in PERMISSIONS_BY_ROLE[self.role]
