from collections.abc import Callable

from django.conf import settings
from django.http import HttpRequest, HttpResponseBase
from django.utils.module_loading import import_string

Handler = Callable[[HttpRequest], HttpResponseBase]


def create_console_middleware(get_response: Handler) -> Handler:
    """Run CONSOLE_MIDDLEWARE under CONSOLE_PATH only; API routes need no cookies or sessions."""
    get_console_response = get_response
    for middleware_path in reversed(settings.CONSOLE_MIDDLEWARE):
        get_console_response = import_string(middleware_path)(get_console_response)
    console_path = settings.CONSOLE_PATH.rstrip("/")

    def route_request(request: HttpRequest) -> HttpResponseBase:
        if request.path.startswith(console_path):
            return get_console_response(request)
        return get_response(request)

    return route_request


def create_no_store_middleware(get_response: Handler) -> Handler:
    """Default to `no-store`: a phone's HTTP cache would keep responses on disk after sign-out."""

    def add_cache_header(request: HttpRequest) -> HttpResponseBase:
        response = get_response(request)
        response.setdefault("Cache-Control", "no-store")
        return response

    return add_cache_header
