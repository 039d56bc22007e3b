"""Who may call a route. Each module beside this one maps "METHOD /path" to one of these sets."""

ADMIN = frozenset({"super_admin"})
EDITORS = ADMIN | {"content_editor"}
MODERATORS = ADMIN | {"moderator"}
STAFF = EDITORS | MODERATORS
ANYONE = STAFF | {"anonymous"}
