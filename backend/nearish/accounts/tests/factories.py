import uuid
from datetime import date

import factory

from nearish.accounts.emails import hash_email
from nearish.accounts.models import Session, User
from nearish.core.text import fold_text

PASSWORD = "correct horse battery"


class UserFactory(factory.django.DjangoModelFactory):
    """An active, visible member with a profile. The photo id has no stored file."""

    class Meta:
        model = User

    class Params:
        without_profile = factory.Trait(
            has_profile=False, birth_date=None, display_name="", photo_ids=[], hidden=True
        )

    email = factory.Sequence(lambda index: f"member{index}@example.com")
    email_hash = factory.LazyAttribute(lambda user: hash_email(user.email))
    password = factory.django.Password(PASSWORD)
    birth_date = date(1995, 6, 15)
    has_profile = True
    hidden = False
    display_name = factory.Sequence(lambda index: f"Member {index}")
    interests = factory.LazyFunction(list)
    interest_keys = factory.LazyAttribute(lambda user: [fold_text(tag) for tag in user.interests])
    photo_ids = factory.LazyFunction(lambda: [uuid.uuid4()])
    thumbnail_key = factory.LazyAttribute(
        lambda user: str(user.photo_ids[0]) if user.photo_ids else ""
    )


class SessionFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Session

    user = factory.SubFactory(UserFactory)
