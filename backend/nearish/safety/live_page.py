"""The page that a trusted contact opens from the text message."""

import logging
import math
import re
from typing import Any
from urllib.parse import urlencode

from django.conf import settings
from django.db import InterfaceError, OperationalError
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.http import require_safe

from nearish.safety.models import ShareFix, ShareKind
from nearish.safety.selectors import LiveShare, LiveState, get_live_share

logger = logging.getLogger(__name__)

FALLBACK_POLICE_NUMBER = "112"

# The token in the path is the only credential. `strict-origin` sends no path, and still lets
# Mapbox check a token that is restricted to this origin.
PRIVATE_LINK_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; "
        "img-src 'self' https://api.mapbox.com; base-uri 'none'; form-action 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "strict-origin",
    "X-Robots-Tag": "noindex, nofollow",
}

MAP_WIDTH, MAP_HEIGHT = 400, 300
MAP_MAX_ZOOM = 16
MAX_ACCURACY_RADIUS_PIXELS = 120
MAX_MERCATOR_LATITUDE = 85
# Mapbox's 512-pixel tiles at zoom 0, on the equator.
METERS_PER_PIXEL = 78_271.517

_APPLE_USER_AGENT = re.compile("iPhone|iPad|Macintosh")


@require_safe
def render_live_page(request: HttpRequest, token: str) -> HttpResponse:
    status = 200
    try:
        live_share = get_live_share(token)
    except (OperationalError, InterfaceError):
        # A worried contact gets a page that retries and offers a call, not an error document.
        logger.exception("Database unavailable")
        live_share, status = LiveShare(LiveState.WAITING), 503

    share, fix = live_share.share, live_share.fix
    context: dict[str, Any] = {
        "is_unavailable": status == 503,
        "state": live_share.state,
        "share": share,
        "fix": fix,
        "police_number": (share and share.police_number) or FALLBACK_POLICE_NUMBER,
    }
    if share:
        context["name"] = share.user.display_name or "Your contact"
        context["is_panic"] = share.kind == ShareKind.PANIC and share.stopped_at is None
        context["remaining"] = format_duration(share.remaining_seconds)
    if fix:
        context["age"] = format_duration(fix.age_seconds)
        context["accuracy"] = format_distance(fix.accuracy_meters)
        context["coordinates"] = f"{fix.lat:.5f}, {fix.lon:.5f}"
        context["maps_url"] = build_maps_url(fix, request.headers.get("User-Agent", ""))
        context["map"] = build_map(fix) if settings.MAPBOX_ACCESS_TOKEN else None

    response = render(request, "safety/live.html", context, status=status)
    for name, value in PRIVATE_LINK_HEADERS.items():
        response[name] = value
    return response


def format_duration(seconds: int) -> str:
    minutes = seconds // 60
    if minutes == 0:
        return f"{seconds} s"
    return f"{minutes} min" if minutes < 60 else f"{minutes // 60} h"


def format_distance(meters: float) -> str:
    return f"{math.ceil(meters)} m" if meters <= 999 else f"{meters / 1000:.1f} km"


def build_maps_url(fix: ShareFix, user_agent: str) -> str:
    """Return a link that the phone's own maps app opens. It carries no name and no token."""
    position = f"{fix.lat:.6f},{fix.lon:.6f}"
    if _APPLE_USER_AGENT.search(user_agent):
        return f"https://maps.apple.com/?{urlencode({'ll': position, 'q': position})}"
    return f"https://www.google.com/maps/search/?{urlencode({'api': 1, 'query': position})}"


def build_map(fix: ShareFix) -> dict[str, Any]:
    """Describe a Mapbox static image centered on `fix`, zoomed out until its accuracy fits.

    An image needs no JavaScript, and runs no third-party code beside the token.
    """
    lat = min(max(fix.lat, -MAX_MERCATOR_LATITUDE), MAX_MERCATOR_LATITUDE)
    zoom = MAP_MAX_ZOOM
    radius = fix.accuracy_meters * 2**zoom / (METERS_PER_PIXEL * math.cos(math.radians(lat)))
    while radius > MAX_ACCURACY_RADIUS_PIXELS and zoom > 0:
        zoom -= 1
        radius /= 2
    image_path = (
        f"static/{fix.lon:.5f},{lat:.5f},{zoom}/{MAP_WIDTH}x{MAP_HEIGHT}@2x"
        f"?{urlencode({'access_token': settings.MAPBOX_ACCESS_TOKEN})}"
    )
    return {
        "light_url": f"https://api.mapbox.com/styles/v1/mapbox/streets-v12/{image_path}",
        "dark_url": f"https://api.mapbox.com/styles/v1/mapbox/dark-v11/{image_path}",
        "width": MAP_WIDTH,
        "height": MAP_HEIGHT,
        "accuracy_radius": round(radius),
    }
