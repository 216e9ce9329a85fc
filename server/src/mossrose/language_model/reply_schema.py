"""Converts a pydantic model to the JSON Schema subset that llama.cpp, vLLM and Ollama accept."""

from typing import Any

from pydantic import BaseModel

JsonSchema = dict[str, Any]

COPIED_KEYWORDS = frozenset(
    {"type", "description", "enum", "const", "minItems", "maxItems", "minLength", "maxLength"}
)


def simplify_schema(schema: JsonSchema, definitions: dict[str, JsonSchema]) -> JsonSchema:
    """Inline each `$ref`, require every property and drop the unsupported keywords."""
    if "$ref" in schema:
        schema = definitions[schema["$ref"].removeprefix("#/$defs/")] | schema
    result = {keyword: value for keyword, value in schema.items() if keyword in COPIED_KEYWORDS}
    if "items" in schema:
        result["items"] = simplify_schema(schema["items"], definitions)
    if "anyOf" in schema:
        result["anyOf"] = [simplify_schema(option, definitions) for option in schema["anyOf"]]
    if "properties" in schema:
        properties = {
            name: simplify_schema(value, definitions)
            for name, value in schema["properties"].items()
        }
        result.update(properties=properties, required=list(properties), additionalProperties=False)
    return result


def build_reply_schema(reply_model: type[BaseModel]) -> JsonSchema:
    schema = reply_model.model_json_schema()
    return simplify_schema(schema, schema.get("$defs", {}))
