from pydantic import Field

from nyas.core.contact_search import ContactSearch
from nyas.core.fields import Email, Name, OptionalPhone
from nyas.core.pagination import PageQuery
from nyas.core.permissions import Role
from nyas.core.schemas import UNSET, ApiModel, CreateBody, PatchBody


class UserCreate(CreateBody):
    email: Email
    name: Name
    phone: OptionalPhone = None
    role: Role = Role.DEVOTEE


class UserUpdate(PatchBody):
    name: Name = UNSET
    phone: OptionalPhone = None
    role: Role = UNSET
    active: bool = UNSET


class UserFilter(ApiModel):
    search: ContactSearch | None = Field(default=None, description="Name, e-mail or phone.")
    role: Role | None = None
    active: bool | None = None
    staff_only: bool = False


class UserQuery(UserFilter, PageQuery):
    descending: bool = Field(default=False, description="Sort the names from Z to A.")


class UserCounts(ApiModel):
    super_admin: int
    content_editor: int
    moderator: int
    devotee: int
