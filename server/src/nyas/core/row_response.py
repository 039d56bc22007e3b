"""Sends database rows as JSON without building a response model for each."""

import orjson
from fastapi.responses import JSONResponse
from pydantic import BaseModel

from nyas.core.database import AnySelect


class RowResponse(JSONResponse):
    """Writes the types of plain columns as Pydantic does. It validates and filters nothing."""

    def render(self, content: object) -> bytes:
        # `default` receives asyncpg's subclass of UUID.
        return orjson.dumps(content, default=str, option=orjson.OPT_UTC_Z)


def label_with_aliases(statement: AnySelect, schema: type[BaseModel]) -> AnySelect:
    """Select exactly the fields of `schema` from `statement`, under their names in JSON."""
    return statement.with_only_columns(
        *(
            statement.selected_columns[name].label(field.alias)
            for name, field in schema.model_fields.items()
        )
    )
