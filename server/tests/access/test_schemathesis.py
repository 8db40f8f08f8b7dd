"""Generated requests, the same on every run. SCHEMATHESIS_EXAMPLES sets how many per operation."""

import os
import re

import hypothesis
import pytest
import requests
import schemathesis
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.access.calls import (
    METHOD_AND_PATH_BY_OPERATION_ID,
    OPENAPI_DOCUMENT,
    build_auth_headers,
    get_definition,
)

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", "10"))
SEED = 2027
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
# A random value in one of these fields ends a request at its first look-up.
REFERENCE_FIELD = re.compile(r"Ids?$|^team[AB]$|^expected")


def generate_cases(operation, mode):
    """Hypothesis is synchronous, so the cases are collected first and sent afterwards."""
    cases = []

    @hypothesis.seed(SEED)
    @hypothesis.settings(
        max_examples=EXAMPLE_COUNT,
        database=None,
        deadline=None,
        suppress_health_check=list(hypothesis.HealthCheck),
    )
    @hypothesis.given(operation.as_strategy(mode))
    def collect_case(case):
        cases.append(case)

    collect_case()
    return cases


def insert_real_ids(case, call):
    case.path_parameters = dict.fromkeys(case.path_parameters, call.path_value)
    if isinstance(case.body, dict):
        case.body |= {
            name: value for name, value in call.body.items() if REFERENCE_FIELD.search(name)
        }


async def validate_case(client, case, token):
    request = requests.Request(**case.as_transport_kwargs(str(client.base_url))).prepare()
    request.headers.update(build_auth_headers(token))
    headers = {name: value.encode("latin-1") for name, value in request.headers.items()}
    response = await client.request(
        request.method, request.url, headers=headers, content=request.body
    )
    case.validate_response(response, checks=CHECKS)


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
async def test_responses_to_generated_requests_match_schema(client, calls, mode):
    schema = schemathesis.openapi.from_dict(OPENAPI_DOCUMENT)
    schema.config.generation.update(with_security_parameters=False)

    for call in calls:
        method, path = METHOD_AND_PATH_BY_OPERATION_ID[call.operation_id]
        definition = get_definition(call.operation_id)
        has_input = "parameters" in definition or "requestBody" in definition
        case_mode = mode if has_input else GenerationMode.POSITIVE
        for case in generate_cases(schema[path][method], case_mode):
            await validate_case(client, case, call.token)
            insert_real_ids(case, call)
            await validate_case(client, case, call.token)
