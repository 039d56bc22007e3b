"""Index imported rows by date, by which an import looks for the rows that it repeats."""

from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.create_index(op.f("ix_imported_rows_date"), "imported_rows", ["date"])
