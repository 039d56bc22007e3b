from uuid import UUID

from nyas.core.schemas import ApiModel


class SubmissionRead(ApiModel):
    id: UUID
