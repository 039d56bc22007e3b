"""The layout of a backup: a ZIP file, whose checksums expose truncation and corruption."""

from datetime import datetime

from pydantic import BaseModel

MANIFEST_NAME = "manifest.json"
DUMP_NAME = "database.dump"
MEDIA_PREFIX = "media/"


class Manifest(BaseModel):
    created_at: datetime
    schema_revision: str
