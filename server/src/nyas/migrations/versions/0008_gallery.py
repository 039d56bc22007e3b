"""Add albums, photos, videos and the press archive, and record when a file is public or unused."""

import sqlalchemy as sa
from alembic import op

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.add_column("media_files", sa.Column("unused_since", sa.DateTime(timezone=True)))
    op.add_column("media_references", sa.Column("public_from", sa.DateTime(timezone=True)))
