from uuid import uuid4

import pytest


@pytest.mark.parametrize(
    "path",
    ["/me", "/me/export", "/conversations", "/health", f"/photos/{uuid4()}.jpg"],
    ids=["account", "export", "conversations", "health", "missing photo"],
)
def test_response_is_not_cacheable(client, path):
    assert client.get(path)["Cache-Control"] == "no-store"
