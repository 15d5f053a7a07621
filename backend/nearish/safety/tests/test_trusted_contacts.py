from functools import partial

import pytest

from nearish.accounts.tests.factories import UserFactory
from nearish.safety.tests.payloads import build_contact
from testing.concurrency import run_concurrently


def list_contacts(client):
    return client.get("/trusted-contacts").json()["results"]


def build_contacts(count):
    return [build_contact(phoneE164=f"+551191234567{index}") for index in range(count)]


def test_repeated_post_stores_one_contact(client):
    contact = build_contact()

    responses = [client.post("/trusted-contacts", contact) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 201]
    assert list_contacts(client) == [contact]


@pytest.mark.parametrize(
    "number", ["+55 (11) 91234-5678", " ＋５５１１９１２３４５６７８ ", "+٥٥١١٩١٢٣٤٥٦٧٨"]
)
def test_same_number_in_another_notation_is_duplicate(client, number):
    client.post("/trusted-contacts", build_contact())

    response = client.post("/trusted-contacts", build_contact(phoneE164=number))

    assert response.json()["code"] == "contact_duplicate"


def test_possible_but_unassigned_number_is_accepted(client):
    response = client.post("/trusted-contacts", build_contact(phoneE164="+19995550100"))

    assert response.status_code == 201


@pytest.mark.parametrize("number", ["11912345678", "+5511", "+15550100", "+999123456789", "Mum"])
def test_impossible_number_is_named(client, number):
    response = client.post("/trusted-contacts", build_contact(phoneE164=number))

    assert response.json()["fields"] == {"phoneE164": "invalid"}


def test_repeated_post_succeeds_at_limit(client):
    contacts = build_contacts(5)
    for contact in contacts:
        client.post("/trusted-contacts", contact)

    assert client.post("/trusted-contacts", contacts[0]).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_limit_holds_under_concurrent_posts(user, client, create_client):
    posts = [partial(create_client(user).post, "/trusted-contacts", c) for c in build_contacts(7)]

    responses = run_concurrently(*posts)

    refusals = [response.json()["code"] for response in responses if response.status_code != 201]
    assert refusals == ["contact_limit_reached"] * 2
    assert len(list_contacts(client)) == 5


def test_delete_is_idempotent(client):
    contact = client.post("/trusted-contacts", build_contact()).json()

    responses = [client.delete(f"/trusted-contacts/{contact['id']}") for _ in range(2)]

    assert [response.status_code for response in responses] == [204, 204]
    assert list_contacts(client) == []


def test_stranger_cannot_list_replace_or_delete_contact(client, create_client):
    contact = client.post("/trusted-contacts", build_contact()).json()
    stranger = create_client(UserFactory())

    assert stranger.post("/trusted-contacts", {**contact, "name": "X"}).json()["code"] == "conflict"
    stranger.delete(f"/trusted-contacts/{contact['id']}")

    assert list_contacts(stranger) == []
    assert list_contacts(client) == [contact]
