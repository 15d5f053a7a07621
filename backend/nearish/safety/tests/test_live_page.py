from datetime import timedelta
from unittest import mock

import pytest
from django.db import OperationalError
from redis import Redis

from nearish.safety.live_page import MAX_ACCURACY_RADIUS_PIXELS, build_map
from nearish.safety.models import ShareFix

COORDINATES = "-8.06310, -34.87110"


def test_unknown_token_is_waiting(anonymous_client):
    response = anonymous_client.get("/live/unknown")

    assert response.status_code == 200
    assert "Waiting for their phone" in response.text
    assert anonymous_client.get("/live/unknown/location").json() == {
        "state": "waiting",
        "location": None,
    }


def test_panic_without_fix_shows_alert_and_police_number(panic):
    page = panic.get_page()

    assert 'data-state="waiting"' in page
    assert "may need urgent help" in page
    assert 'href="tel:190"' in page


def test_live_page_is_complete_without_javascript_or_map(panic, clock):
    panic.put_fix()
    clock.shift(12)

    page = panic.get_page()

    for expected in [COORDINATES, "12 s ago", "± 40 m", "64%", "Open in maps", '"refresh"']:
        assert expected in page
    assert "mapbox" not in page


def test_stale_page_says_so_and_keeps_last_position(share, clock):
    share.put_fix()
    clock.shift(timedelta(minutes=3))

    page = share.get_page()

    assert "No update for over 2 minutes" in page
    assert COORDINATES in page


def test_stopped_page_shows_no_position(panic, settings):
    settings.MAPBOX_ACCESS_TOKEN = "pk.test"
    panic.put_fix()
    panic.stop()

    page = panic.get_page()

    assert "stopped sharing" in page
    assert "34.87" not in page


def test_expired_panic_shows_last_position(panic, clock):
    panic.put_fix()
    clock.shift(timedelta(hours=5))

    page = panic.get_page()

    assert "didn’t stop this alert" in page
    assert COORDINATES in page


def test_police_number_falls_back_to_112(share):
    assert 'href="tel:112"' in share.get_page()


def test_name_stays_text(user, panic):
    user.display_name = "<b>Ana</b>"
    user.save(update_fields=["display_name"])
    panic.put_fix()

    page = panic.get_page()

    assert "&lt;b&gt;Ana&lt;/b&gt;" in page
    assert "<b>" not in page


def test_link_with_trailing_punctuation_opens_share(panic, anonymous_client):
    assert "may need urgent help" in anonymous_client.get(f"{panic.link}).").text


@pytest.mark.parametrize("suffix", ["", "/location"])
def test_response_is_not_cached_indexed_or_sent_as_referrer(share, anonymous_client, suffix):
    headers = anonymous_client.get(share.link + suffix).headers

    assert headers["Cache-Control"] == "no-store"
    assert "noindex" in headers["X-Robots-Tag"]
    assert headers["Referrer-Policy"] == "strict-origin"


@pytest.mark.parametrize(
    ("user_agent", "expected_url"),
    [
        ("iPhone", "https://maps.apple.com/?ll=-8.063100%2C-34.871100"),
        ("Android", "https://www.google.com/maps/search/?api=1&amp;query=-8.063100%2C-34.871100"),
    ],
)
def test_maps_link_suits_phone(share, user_agent, expected_url):
    share.put_fix()

    assert expected_url in share.get_page(user_agent=user_agent)


def test_mapbox_token_adds_map_centered_on_fix(share, settings):
    settings.MAPBOX_ACCESS_TOKEN = "pk.test"
    share.put_fix()

    assert "/static/-34.87110,-8.06310,16/400x300@2x?access_token=pk.test" in share.get_page()


@pytest.mark.parametrize("lat", [0, 90])
def test_map_zooms_out_until_accuracy_fits(lat):
    radius = build_map(ShareFix(lat=lat, lon=0, accuracy_meters=5000))["accuracy_radius"]

    assert MAX_ACCURACY_RADIUS_PIXELS / 2 <= radius <= MAX_ACCURACY_RADIUS_PIXELS


def test_share_and_page_never_call_redis(start_share):
    with mock.patch.object(Redis, "pipeline") as pipeline:
        share = start_share()
        share.put_fix()

        assert COORDINATES in share.get_page()
    pipeline.assert_not_called()


def test_database_outage_gives_page_that_retries(anonymous_client):
    with mock.patch("nearish.safety.live_page.get_live_share", side_effect=OperationalError):
        response = anonymous_client.get("/live/unknown")

    assert response.status_code == 503
    assert 'http-equiv="refresh"' in response.text
    assert 'href="tel:112"' in response.text
