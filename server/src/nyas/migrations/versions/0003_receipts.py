"""Create the tables of receipts."""

revision = "0003"
down_revision = "0002"


def upgrade() -> None: ...
