from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from nearish.cities.search import search_cities
from nearish.cities.serializers import CitySearchSerializer, CitySerializer, serialize_city
from nearish.core.schema import build_page_serializer
from nearish.core.validation import validate_input


class CitySearchView(APIView):
    @extend_schema(
        operation_id="searchCities",
        parameters=[CitySearchSerializer],
        responses=build_page_serializer(CitySerializer),
    )
    def get(self, request: Request) -> Response:
        """The ten most populous cities that match `q`, such as "port" or "portland, me"."""
        query = validate_input(CitySearchSerializer, request.query_params)["q"]
        results = [serialize_city(city) for city in search_cities(query)]
        return Response({"results": results, "nextCursor": None})
