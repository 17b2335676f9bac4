import re

from dev.outbox import read_outbox
from terazi.accounts.tests.factories import PASSWORD

SIGN_UP_BODY = {
    "role": "client",
    "emailOrPhone": "name@example.com",
    "password": PASSWORD,
    "birthDate": "1990-05-17",
    "privacyNoticeRead": True,
    "termsAccepted": True,
}


def read_last_code():
    return re.search(r"\d{6}", read_outbox()[-1]["body"])[0]


def read_code_fields(pending_code_response):
    return {"codeId": pending_code_response.json()["codeId"], "code": read_last_code()}


def corrupt_code(code_fields):
    return {**code_fields, "code": f"{(int(code_fields['code']) + 1) % 1_000_000:06}"}


def post_sign_up(api_client, **overrides):
    return api_client.post("/auth/signup", {**SIGN_UP_BODY, **overrides})


def post_sign_in(api_client, email_or_phone, password=PASSWORD, **fields):
    return api_client.post(
        "/auth/login", {"emailOrPhone": email_or_phone, "password": password, **fields}
    )


def get_error_code(response):
    return response.json()["errors"][0]["code"]
