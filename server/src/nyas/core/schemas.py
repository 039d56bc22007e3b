"""Base classes of the API's request and response bodies."""

from typing import Any
from uuid import UUID, uuid4

from pydantic import BaseModel, ConfigDict, Field
from pydantic.alias_generators import to_camel

# The default of a PATCH field that may be omitted but not set to null.
UNSET: Any = None


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        from_attributes=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestBody(ApiModel):
    model_config = ConfigDict(extra="forbid", from_attributes=False)


class CreateBody(RequestBody):
    id: UUID = Field(default_factory=uuid4, description="Send one to make a retry safe.")


class PatchBody(RequestBody):
    def get_changes(self) -> dict[str, Any]:
        return self.model_dump(exclude_unset=True)
