from django.urls import path

from nearish.core.views import HealthView, ReadinessView

urlpatterns = [
    path("health", HealthView.as_view()),
    path("ready", ReadinessView.as_view()),
]
