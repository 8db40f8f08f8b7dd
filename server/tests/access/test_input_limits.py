import base64
from dataclasses import replace
from uuid import uuid4

import pytest

from reva.core.middleware import MAX_BODY_BYTES
from tests.access.calls import METHOD_AND_PATH_BY_OPERATION_ID, OPENAPI_DOCUMENT, get_definition

BOUNDING_KEYWORDS_BY_TYPE = {
    "string": {"maxLength", "pattern", "format", "enum", "const", "contentMediaType"},
    "array": {"maxItems"},
    "integer": {"maximum", "exclusiveMaximum", "enum"},
    "number": {"maximum"},
}


def find_unbounded_inputs(node, location):
    """Yield the location of each string, list or number without an upper bound."""
    if isinstance(node, list):
        for item in node:
            yield from find_unbounded_inputs(item, location)
    elif isinstance(node, dict):
        if "$ref" in node:
            node = OPENAPI_DOCUMENT["components"]["schemas"][node["$ref"].rpartition("/")[2]]
        keywords = BOUNDING_KEYWORDS_BY_TYPE.get(str(node.get("type")))
        if keywords and keywords.isdisjoint(node):
            yield location
        for key, value in node.items():
            yield from find_unbounded_inputs(value, f"{location}.{node.get('name', key)}")


def has_parameter(call, name):
    parameters = get_definition(call.operation_id).get("parameters", [])
    return any(parameter["name"] == name for parameter in parameters)


async def collect_statuses(client, calls):
    return {(await call.send_request(client, call.token)).status_code for call in calls}


@pytest.fixture
def json_calls(calls):
    return [call for call in calls if call.body and not call.files]


def test_every_input_has_upper_bound():
    unbounded_inputs = []

    for operation_id in METHOD_AND_PATH_BY_OPERATION_ID:
        definition = get_definition(operation_id)
        inputs = [definition.get("parameters"), definition.get("requestBody")]
        unbounded_inputs += find_unbounded_inputs(inputs, operation_id)

    assert unbounded_inputs == []


async def test_every_json_route_refuses_oversized_body(client, json_calls):
    oversized_calls = [replace(call, body={"text": "x" * MAX_BODY_BYTES}) for call in json_calls]

    assert await collect_statuses(client, oversized_calls) == {413}


@pytest.mark.parametrize("name", ["misspeltField", "\ud800"], ids=["misspelt", "lone surrogate"])
async def test_every_json_route_refuses_unknown_field(client, json_calls, name):
    extended_calls = [replace(call, body=call.body | {name: 1}) for call in json_calls]

    assert await collect_statuses(client, extended_calls) == {422}


async def test_unstorable_field_value_causes_no_server_error(client, json_calls):
    values = ["a\x00b", "a\ud800b", {"type": "\ud800"}, 10**30, float("nan")]
    invalid_calls = [
        replace(call, body=call.body | {name: value})
        for call in json_calls
        for name in call.body
        for value in values
    ]

    assert max(await collect_statuses(client, invalid_calls)) < 500


async def test_every_list_refuses_cursor_outside_time_range(client, calls):
    cursor = base64.urlsafe_b64encode(f"0001-01-01T00:00+23:00 {uuid4()}".encode()).decode()
    list_calls = [
        replace(call, query={"cursor": cursor}) for call in calls if has_parameter(call, "cursor")
    ]

    assert await collect_statuses(client, list_calls) == {422}
