BOUNDS_BY_TYPE = {
    "string": {"maxLength", "enum", "const", "format", "pattern"},
    "integer": {"maximum", "exclusiveMaximum", "enum"},
    "number": {"maximum", "exclusiveMaximum"},
    "array": {"maxItems"},
}
FIXED_LENGTH_PATTERNS = {"^[0-9a-f]{32}$"}


def find_unbounded_fields(schema, name, components):
    if "$ref" in schema:
        schema = components[schema["$ref"].rpartition("/")[2]]
    keywords = set(schema) - {"pattern"}
    if schema.get("pattern") in FIXED_LENGTH_PATTERNS:
        return
    if (bounds := BOUNDS_BY_TYPE.get(schema.get("type"))) and not bounds & keywords:
        yield name
    for field, child in schema.get("properties", {}).items():
        yield from find_unbounded_fields(child, f"{name}.{field}", components)
    for child in [*schema.get("anyOf", []), *filter(None, [schema.get("items")])]:
        yield from find_unbounded_fields(child, name, components)


def list_inputs(openapi):
    for methods in openapi["paths"].values():
        for operation in methods.values():
            name = operation["operationId"]
            for parameter in operation.get("parameters", []):
                yield parameter["schema"], f"{name}.{parameter['name']}"
            for media_type in operation.get("requestBody", {}).get("content", {}).values():
                yield media_type["schema"], name


def test_every_input_states_its_limit(shared_app):
    openapi = shared_app.openapi()

    unbounded_fields = [
        field
        for schema, name in list_inputs(openapi)
        for field in find_unbounded_fields(schema, name, openapi["components"]["schemas"])
    ]

    assert unbounded_fields == [], unbounded_fields
