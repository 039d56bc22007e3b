from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from nyas.core.fields import Email, Name, OptionalPhone, Text
from nyas.core.permissions import Permission, Role
from nyas.core.schemas import UNSET, ApiModel, PatchBody, RequestBody


class CodeRequest(RequestBody):
    email: Email


class ChallengeRead(ApiModel):
    challenge_id: UUID
    code_length: int


class CodeVerification(RequestBody):
    challenge_id: UUID
    code: Annotated[Text, Field(min_length=1, max_length=20)]
    device_name: Name | None = None


class UserRead(ApiModel):
    id: UUID
    email: str
    name: str
    phone: str | None
    role: Role
    active: bool
    created_at: datetime
    last_seen_at: datetime | None


class AccountRead(UserRead):
    permissions: list[Permission]
    time_zone: str


class ProfileUpdate(PatchBody):
    name: Name = UNSET
    phone: OptionalPhone = None


class SignInRead(ApiModel):
    token: str
    user: AccountRead


class SessionRead(ApiModel):
    id: UUID
    device_name: str | None
    created_at: datetime
    last_seen_at: datetime
    is_current: bool
