"""Build the wheel, install it in an empty environment outside the checkout, and run it there."""

import os
import subprocess
import sys
import sysconfig
import venv
from importlib import metadata
from pathlib import Path
from zipfile import ZipFile

import httpx
import pytest
from packaging.requirements import Requirement

from dev.databases import create_temporary_database
from dev.processes import ServerProcess, build_environment
from dev.settings import build_dev_settings
from reva.core.settings import Settings

SERVER_DIRECTORY = Path(__file__).parent.parent


def run_command(*arguments, **options):
    result = subprocess.run(arguments, capture_output=True, text=True, timeout=300, **options)
    assert result.returncode == 0, result.stdout + result.stderr


def list_runtime_distributions(wheel_path):
    """Return the installed distributions that the wheel requires, directly or transitively."""
    [wheel] = metadata.distributions(path=[str(wheel_path)])
    requirements = [Requirement(text) for text in wheel.requires]
    for requirement in requirements:
        for dependency in map(Requirement, metadata.requires(requirement.name) or []):
            is_required = not dependency.marker or any(
                dependency.marker.evaluate({"extra": extra}) for extra in {"", *requirement.extras}
            )
            if is_required and dependency not in requirements:
                requirements.append(dependency)
    return [metadata.distribution(requirement.name) for requirement in requirements]


def link_runtime_dependencies(wheel_path, environment_directory):
    """Links replace a download, so the test needs no package index."""
    site_directory = Path(sysconfig.get_path("purelib", "venv", {"base": environment_directory}))
    sources_by_name = {
        file.parts[0]: distribution.locate_file(file.parts[0])
        for distribution in list_runtime_distributions(wheel_path)
        for file in distribution.files
        if file.parts[0] not in ("..", "__pycache__")
    }
    for name, source in sources_by_name.items():
        (site_directory / name).symlink_to(source)


@pytest.fixture(scope="module")
def wheel_path(tmp_path_factory):
    output_directory = tmp_path_factory.mktemp("dist")
    run_command("poetry", "build", "-f", "wheel", "-o", output_directory, cwd=SERVER_DIRECTORY)
    [path] = output_directory.iterdir()
    return path


@pytest.fixture(scope="module")
def executable(wheel_path, tmp_path_factory):
    directory = tmp_path_factory.mktemp("environment")
    venv.create(directory, symlinks=True)
    link_runtime_dependencies(wheel_path, directory)
    pip_command = (sys.executable, "-m", "pip", "--python", directory)
    run_command(*pip_command, "install", "--no-index", wheel_path)
    return directory / "bin" / "reva"


@pytest.fixture(scope="module")
async def installed_client(executable):
    """A client of the installed server, which has migrated an empty database."""
    async with create_temporary_database("template0") as database_url:
        settings = build_dev_settings(database_url, "http://127.0.0.1", smtp_port=0)
        settings.sign_in_requests_per_address_per_hour = 1
        environment = build_environment(settings) | {"PYTHONPATH": ""}
        directory = executable.parent
        run_command(executable, "migrate", env=environment, cwd=directory)
        async with (
            ServerProcess(
                [executable, "serve"], environment, working_directory=directory
            ) as server,
            httpx.AsyncClient(base_url=server.url, timeout=30) as client,
        ):
            yield client


async def request_nonce_through_proxy(client, forwarded_addresses):
    headers = {"X-Forwarded-For": forwarded_addresses}
    return (await client.post("/auth/apple/nonce", headers=headers)).status_code


def test_wheel_holds_exactly_the_package_files(wheel_path):
    expected_names = {
        path.relative_to(SERVER_DIRECTORY).as_posix()
        for path in (SERVER_DIRECTORY / "reva").rglob("*")
        if path.is_file() and "__pycache__" not in path.parts and not path.name.startswith(".")
    }

    with ZipFile(wheel_path) as wheel:
        assert {name for name in wheel.namelist() if ".dist-info/" not in name} == expected_names


def test_serve_without_settings_names_each_missing_one(executable):
    result = subprocess.run(
        [executable, "serve"], env={"PATH": os.defpath}, capture_output=True, text=True, timeout=120
    )

    assert result.returncode == 1
    assert result.stderr.splitlines()[1:] == [
        f"  {name.upper()}: Field required"
        for name, field in Settings.model_fields.items()
        if field.is_required()
    ]


async def test_installed_server_writes_to_migrated_database(installed_client):
    assert (await installed_client.post("/auth/apple/nonce")).status_code == 200


async def test_installed_server_renders_template(installed_client):
    assert "<html" in (await installed_client.get("/invite/unknown")).text


async def test_clients_of_local_proxy_have_separate_sign_in_limits(installed_client):
    await request_nonce_through_proxy(installed_client, "192.0.2.1")

    assert await request_nonce_through_proxy(installed_client, "192.0.2.2") == 200


async def test_sign_in_limit_uses_address_that_proxy_appended(installed_client):
    await request_nonce_through_proxy(installed_client, "192.0.2.3")

    assert await request_nonce_through_proxy(installed_client, "192.0.2.4, 192.0.2.3") == 429
