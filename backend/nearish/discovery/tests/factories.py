import factory

from nearish.accounts.tests.factories import UserFactory
from nearish.cities.geometry import Position
from nearish.discovery.models import Block, Presence
from nearish.discovery.services import update_presence
from nearish.discovery.tests.geometry import offset_position

ORIGIN = Position(40.7580, -73.9855)
ORIGIN_CITY_ID = 5128581


class PresenceFactory(factory.django.DjangoModelFactory):
    """A current Presence, `distance_meters` north of Times Square unless `position` is given."""

    class Meta:
        model = Presence

    class Params:
        distance_meters = 0

    user = factory.SubFactory(UserFactory)
    position = factory.LazyAttribute(lambda self: offset_position(ORIGIN, self.distance_meters))

    @classmethod
    def _create(cls, model_class, **kwargs):
        update_presence(**kwargs)
        return model_class.objects.get(user=kwargs["user"])


class BlockFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Block

    blocker = factory.SubFactory(UserFactory)
    blocked = factory.SubFactory(UserFactory)
    display_name = factory.SelfAttribute("blocked.display_name")
