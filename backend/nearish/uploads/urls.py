from django.urls import path, re_path

from nearish.uploads.views import UploadsView, serve_photo

urlpatterns = [
    re_path(r"^photos/(?P<file_name>[0-9a-f-]{36}(?:-thumb)?\.jpg)\Z", serve_photo),
    path("uploads", UploadsView.as_view()),
]
