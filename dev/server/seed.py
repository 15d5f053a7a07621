"""Fills an empty database through the server's own services."""

from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

import time_machine
from django.contrib.auth.hashers import make_password
from django.db import transaction
from django.utils import timezone

from dev.server.demo_members import DemoMember, load_demo_members, read_demo_file
from dev.server.settings import LOCAL_DIRECTORY
from nearish.accounts.emails import hash_email
from nearish.accounts.models import User, VerificationStatus
from nearish.accounts.services.profiles import update_profile
from nearish.chat.services import mark_read, send_message
from nearish.moderation.models import ReportCategory
from nearish.moderation.services.moderators import enroll_moderator
from nearish.moderation.services.reports import create_report
from nearish.moderation.services.verification import request_verification
from nearish.uploads.models import UploadPurpose
from nearish.uploads.services import create_upload

MESSAGE_INTERVAL = timedelta(minutes=3)
PENDING_VERIFICATION_HANDLES = ("diego", "elisa")

_accounts = read_demo_file("accounts.json")


def is_seeded() -> bool:
    return User.objects.filter(email=_accounts["moderatorEmail"]).exists()


@transaction.atomic
def seed_database() -> None:
    password_hash = make_password(_accounts["password"])
    users = {
        member.handle: _create_member(member, password_hash, photo_count=3 - index % 3)
        for index, member in enumerate(load_demo_members())
    }
    for conversation in read_demo_file("conversations.json"):
        _create_conversation(conversation, users)
    for report in read_demo_file("reports.json"):
        create_report(
            reporter=users[report["reporter"]],
            report_id=uuid4(),
            category=ReportCategory(report["category"]),
            description=report["description"],
            screenshot_ids=[],
            reported_user_id=report["reported"] and users[report["reported"]].id,
        )
    for handle in PENDING_VERIFICATION_HANDLES:
        selfie_id = _upload_portrait(users[handle], f"{handle}-3", UploadPurpose.SELFIE)
        request_verification(user=users[handle], selfie_id=selfie_id)
    enroll_moderator(
        email=_accounts["moderatorEmail"], name="Morgan", password=_accounts["password"]
    )


def _create_member(member: DemoMember, password_hash: str, *, photo_count: int) -> User:
    user = User.objects.create(
        id=member.id,
        email=member.email,
        email_hash=hash_email(member.email),
        password=password_hash,
        birth_date=timezone.localdate() - timedelta(days=365.25 * (member.age + 0.25)),
        hidden=False,
    )
    update_profile(
        user=user,
        display_name=member.name,
        bio=member.bio,
        interests=member.interests,
        photo_ids=[
            _upload_portrait(user, f"{member.handle}-{index + 1}", UploadPurpose.PHOTO)
            for index in range(photo_count)
        ],
    )
    if member.verified:
        user.verification_status = VerificationStatus.VERIFIED
        user.save(update_fields=["verification_status"])
    return user


def _upload_portrait(owner: User, portrait_name: str, purpose: UploadPurpose) -> UUID:
    with (LOCAL_DIRECTORY / "portraits" / f"{portrait_name}.jpg").open("rb") as file:
        return create_upload(owner_id=owner.id, purpose=purpose, file=file).id


def _create_conversation(conversation: dict[str, Any], users: dict[str, User]) -> None:
    """Backdate each message, and leave the last `unreadCount` unread."""
    first, second = (users[handle] for handle in conversation["between"])
    started_at = timezone.now() - timedelta(minutes=conversation["startedMinutesAgo"])
    read_count = len(conversation["messages"]) - conversation["unreadCount"]
    for index, (handle, body) in enumerate(conversation["messages"]):
        sender, recipient = (first, second) if users[handle] == first else (second, first)
        with time_machine.travel(started_at + index * MESSAGE_INTERVAL):
            message = send_message(
                sender=sender, recipient_id=recipient.id, client_id=uuid4(), body=body
            )
            if index < read_count:
                mark_read(
                    user=recipient, conversation_id=message.conversation_id, message_id=message.id
                )
