import base64
import secrets
import subprocess
import sys
from pathlib import Path

import pytest

MANAGE_PY_PATH = Path(__file__).resolve().parents[2] / "manage.py"
PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "PUBLIC_URL": "https://api.example.com",
    "DATABASE_URL": "postgres://localhost/unused",
    "REDIS_URL": "redis://localhost:6379/0",
    "EMAIL_HOST": "localhost",
    "DEFAULT_FROM_EMAIL": "no-reply@example.com",
    "PAYMENT_GATEWAY": "unittest.mock.Mock",
    "SMS_SENDER": "unittest.mock.Mock",
    "VERIFICATION_FILE_KEY": base64.b64encode(secrets.token_bytes(32)).decode(),
    "OPERATOR_NAME": "Example A.Ş.",
    "OPERATOR_ADDRESS": "İstanbul",
    "OPERATOR_EMAIL": "privacy@example.com",
}


def run_deployment_check(environment):
    return subprocess.run(
        [sys.executable, MANAGE_PY_PATH, "check", "--deploy", "--fail-level=WARNING"],
        env=environment,
        capture_output=True,
        text=True,
    )


def test_production_settings_pass_the_deployment_check():
    result = run_deployment_check(PRODUCTION_ENVIRONMENT)

    assert result.returncode == 0, result.stderr


@pytest.mark.parametrize(
    "name", ["SECRET_KEY", "VERIFICATION_FILE_KEY", "PAYMENT_GATEWAY", "SMS_SENDER"]
)
def test_production_settings_refuse_a_missing_variable(name):
    environment = {key: value for key, value in PRODUCTION_ENVIRONMENT.items() if key != name}

    assert f"Set the {name} environment variable" in run_deployment_check(environment).stderr


def test_production_settings_refuse_a_short_verification_file_key():
    result = run_deployment_check({**PRODUCTION_ENVIRONMENT, "VERIFICATION_FILE_KEY": "c2hvcnQ="})

    assert "VERIFICATION_FILE_KEY must be 32 bytes" in result.stderr


def test_production_settings_refuse_an_empty_variable():
    result = run_deployment_check({**PRODUCTION_ENVIRONMENT, "SMS_SENDER": ""})

    assert "Set the SMS_SENDER environment variable" in result.stderr
