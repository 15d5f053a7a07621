from django.urls import include, path

# Django tries patterns in order, so the most frequently called routes come first.
urlpatterns = [
    path("", include("nearish.discovery.urls")),
    path("", include("nearish.chat.urls")),
    path("", include("nearish.cities.urls")),
    path("", include("nearish.uploads.urls")),
    path("", include("nearish.accounts.urls")),
    path("", include("nearish.safety.urls")),
    path("", include("nearish.moderation.urls")),
    path("", include("nearish.core.urls")),
]

handler400 = "nearish.core.exception_handlers.handle_bad_request"
handler404 = "nearish.core.exception_handlers.handle_not_found"
handler500 = "nearish.core.exception_handlers.handle_server_error"
