from django.urls import path

from nearish.discovery import views

urlpatterns = [
    path("nearby", views.NearbyView.as_view()),
    path("presence", views.PresenceView.as_view()),
    path("city/<int:id>/members", views.CityMembersView.as_view()),
    path("users/<uuid:id>", views.MemberProfileView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:userId>", views.BlockView.as_view()),
    path("me/geofences", views.GeofenceUseView.as_view()),
]
