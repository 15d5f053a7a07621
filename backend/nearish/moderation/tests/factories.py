import uuid

from nearish.accounts.tests.factories import UserFactory
from nearish.moderation.services.reports import create_report

DESCRIPTION = "Keeps messaging me after I said no."


def file_report(reported_user=None, *, reporter=None, category="harassment", **fields):
    return create_report(
        reporter=reporter or UserFactory(),
        report_id=uuid.uuid4(),
        reported_user_id=reported_user and reported_user.id,
        category=category,
        **{"description": DESCRIPTION, "screenshot_ids": [], **fields},
    )
