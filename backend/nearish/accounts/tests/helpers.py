import re

from django.core import mail

from nearish.accounts.tests.factories import PASSWORD


def request_code(client, email):
    assert client.post("/auth/code", {"email": email}).status_code == 202
    return re.search(r"\d{6}", mail.outbox[-1].body).group()


def submit_code(client, path, email, code=None, password=PASSWORD):
    code = code or request_code(client, email)
    return client.post(path, {"email": email, "verificationCode": code, "password": password})


def register_account(client, email, **options):
    return submit_code(client, "/auth/register", email, **options)


def reset_password(client, email, **options):
    return submit_code(client, "/auth/password-reset", email, **options)


def sign_in(client, email, password=PASSWORD):
    return client.post("/auth/login", {"email": email, "password": password})


def get_me(client, tokens):
    return client.get("/me", headers={"Authorization": f"Bearer {tokens['access']}"})


def get_error(response):
    return response.status_code, response.json()["code"]
