from django.urls import path

from nearish.cities.views import CitySearchView

urlpatterns = [path("cities", CitySearchView.as_view())]
