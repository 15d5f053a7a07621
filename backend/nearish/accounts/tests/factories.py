import uuid
from datetime import date

import factory

from nearish.accounts.emails import hash_email
from nearish.accounts.models import Session, User
from nearish.accounts.services.profiles import update_profile
from nearish.core.text import fold_text
from nearish.uploads.tests.factories import create_upload_id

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


def create_user_with_photos(photo_count=1, **fields):
    """Return a member whose photos have stored files."""
    user = UserFactory(**fields)
    update_profile(
        user=user,
        display_name=user.display_name,
        bio=user.bio,
        interests=user.interests,
        photo_ids=[create_upload_id(user) for _ in range(photo_count)],
    )
    return user
