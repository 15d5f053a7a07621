from typing import Any

from rest_framework import serializers

from nearish.cities.table import City
from nearish.core.fields import TextField

MAX_QUERY_LENGTH = 200


class CitySearchSerializer(serializers.Serializer[Any]):
    q = TextField(max_length=MAX_QUERY_LENGTH, allow_blank=True, default="")


class CitySerializer(serializers.Serializer[City]):
    id = serializers.IntegerField(help_text="GeoNames id")
    name = serializers.CharField()
    state = serializers.CharField(allow_null=True)
    country = serializers.CharField(help_text="ISO 3166-1 alpha-2 code")


def serialize_city(city: City) -> dict[str, object]:
    return {"id": city.id, "name": city.name, "state": city.state, "country": city.country}
