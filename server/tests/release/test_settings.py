import pytest
from pydantic import ValidationError

from dev.processes import run_module
from dev.release_environment import build_release_environment
from motoboli.main import create_release_app

REQUIRED_VARIABLES = {
    "DATABASE_URL",
    "SECRET_KEY",
    "PUBLIC_URL",
    "MEDIA_DIRECTORY",
    "SUPPORT_PHONE",
    "SMTP_HOST",
    "SMTP_SENDER",
    "BANK_ACCOUNT_HOLDER",
    "BANK_ACCOUNT_NUMBER",
    "BANK_IFSC",
    "BANK_UPI_ID",
}


async def test_server_exits_and_names_each_missing_variable():
    result = await run_module(["motoboli", "serve"], {})

    assert result.returncode == 1
    assert {line.split(":")[0] for line in result.stderr.splitlines()} == REQUIRED_VARIABLES


@pytest.mark.parametrize(
    ("variable", "invalid_value"),
    [
        ("SECRET_KEY", "change-me"),
        ("SECRET_KEY", "changeme" * 8),
        ("DATABASE_URL", "mysql://motoboli:password@localhost/motoboli"),
        ("PUBLIC_URL", "http://api.example.com"),
        ("MEDIA_DIRECTORY", "missing-directory"),
        ("SMTP_SECURITY", "none"),
        ("BANK_ACCOUNT_NUMBER", "12345"),
    ],
)
def test_invalid_setting_is_rejected_without_printing_its_value(
    smtp_server, tmp_path, monkeypatch, variable, invalid_value
):
    environment = build_release_environment("postgresql:///unused", tmp_path, smtp_server)
    for name, value in (environment | {variable: invalid_value}).items():
        monkeypatch.setenv(name, value)

    with pytest.raises(ValidationError, match=variable.lower()) as error_info:
        create_release_app()

    assert invalid_value not in str(error_info.value)
