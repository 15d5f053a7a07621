from django.urls import path

from nearish.safety import views
from nearish.safety.live_page import render_live_page

urlpatterns = [
    path("trusted-contacts", views.TrustedContactListView.as_view()),
    path("trusted-contacts/<uuid:id>", views.TrustedContactView.as_view()),
    path("shares", views.ShareListView.as_view()),
    path("shares/<uuid:id>", views.ShareView.as_view()),
    path("shares/<uuid:id>/location", views.ShareLocationView.as_view()),
    path("live/<str:token>", render_live_page),
    path("live/<str:token>/location", views.LiveLocationView.as_view()),
]
