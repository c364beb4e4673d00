import pytest

from dev.database import create_temporary_database
from dev.processes import run_module
from dev.settings import SERVER_DIRECTORY, DevSettings

DEV_DATABASE_URL = "postgresql:///motoboli_dev"


def get_data_directory(database_url):
    return DevSettings(database_url=database_url).data_directory


def test_directory_is_outside_the_checkout():
    assert not get_data_directory(DEV_DATABASE_URL).is_relative_to(SERVER_DIRECTORY)


@pytest.mark.parametrize(
    "database_url",
    ["postgresql://asha:secret@localhost/motoboli_dev", "postgres://127.0.0.1:5432/motoboli_dev"],
)
def test_urls_of_one_database_share_a_directory(database_url):
    assert get_data_directory(database_url) == get_data_directory(DEV_DATABASE_URL)


@pytest.mark.parametrize(
    "database_url",
    [
        "postgresql:///motoboli_e2e",
        "postgresql://localhost:5433/motoboli_dev",
        "postgresql://db.example.com/motoboli_dev",
    ],
)
def test_another_database_has_its_own_directory(database_url):
    assert get_data_directory(database_url) != get_data_directory(DEV_DATABASE_URL)


async def test_dropping_a_database_deletes_only_its_directory(tmp_path, monkeypatch):
    monkeypatch.setenv("XDG_DATA_HOME", str(tmp_path))
    async with create_temporary_database() as url:
        directories = [get_data_directory(url), get_data_directory(DEV_DATABASE_URL)]
        for directory in directories:
            directory.mkdir(parents=True)

        await run_module(["dev.drop_database"], {"DATABASE_URL": url, "XDG_DATA_HOME": tmp_path})

    assert [directory.exists() for directory in directories] == [False, True]
