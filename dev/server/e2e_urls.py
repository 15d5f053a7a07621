"""ORM access for Playwright's fixtures. Only e2e_settings serves these routes."""

import json

from django.apps import apps
from django.http import HttpRequest, JsonResponse
from django.urls import include, path

from nearish.moderation.services.moderators import enroll_moderator
from nearish.urls import handler400, handler404, handler500

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]


def find_rows(request: HttpRequest, model_label: str) -> JsonResponse:
    rows = apps.get_model(model_label).objects.filter(**json.loads(request.body)["filter"])
    return JsonResponse({"rows": list(rows.values())})


def update_rows(request: HttpRequest, model_label: str) -> JsonResponse:
    body = json.loads(request.body)
    rows = apps.get_model(model_label).objects.filter(**body["filter"])
    return JsonResponse({"rowCount": rows.update(**body["values"])})


def create_moderator(request: HttpRequest) -> JsonResponse:
    device = enroll_moderator(name="Morgan", **json.loads(request.body))
    return JsonResponse({"id": device.user_id})


urlpatterns = [
    path("", include("dev.server.urls")),
    path("e2e/find/<str:model_label>", find_rows),
    path("e2e/update/<str:model_label>", update_rows),
    path("e2e/moderators", create_moderator),
]
