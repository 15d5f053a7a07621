from typing import Any

from django import forms
from django.contrib.postgres.forms import SimpleArrayField

from nearish.accounts.models import User, UserStatus
from nearish.accounts.selectors import get_restriction
from nearish.moderation.console.base import DecisionForm
from nearish.moderation.models import AuditAction, ReportCategory
from nearish.moderation.services import decisions
from nearish.moderation.services.verification import review_verification

_ACTION_LABELS = {
    AuditAction.DISMISS: ("Dismiss", "No rule was broken."),
    AuditAction.RESOLVE: ("Resolve", "Already dealt with, or fixed another way."),
    AuditAction.WARN: ("Warn", "The member must acknowledge it in the app."),
    AuditAction.SUSPEND: ("Suspend for age", "Under 18. Locks the account and its address."),
    AuditAction.BAN: ("Ban", "Signs the member out and blocks the address."),
}
_DEFAULT_WARNING = (
    "Something you did on Nearish broke the community rules. "
    "If it happens again, your account may be banned."
)
_WARNINGS = {
    ReportCategory.HARASSMENT: (
        "Treat people with respect, and accept a no. If you harass anyone again, "
        "your account may be banned."
    ),
    ReportCategory.FAKE: (
        "Your profile must show the real you. Use your own name and photos, "
        "or your account may be banned."
    ),
}
_REINSTATEMENT_OUTCOMES = {
    None: "The member can use Nearish again.",
    UserStatus.INELIGIBLE: "The ban is reversed. The member is still suspended for age.",
    UserStatus.BANNED: "The suspension is reversed. The member is still banned.",
}


def build_note_field(*, required: bool = True) -> forms.CharField:
    return forms.CharField(
        label="Note" if required else "Note (optional)",
        help_text="Only moderators see this.",
        max_length=2000,
        required=required,
        widget=forms.Textarea(attrs={"rows": 3}),
    )


class TakeCaseForm(DecisionForm):
    prefix = "take"
    shown_assignee_id = forms.UUIDField(required=False)

    def apply_decision(self, moderator: User) -> str:
        decisions.take_case(moderator=moderator, report=self.subject, **self.cleaned_data)
        return "The case is yours."


class DecideCaseForm(DecisionForm):
    prefix = "decide"
    closes_subject = True

    action = forms.TypedChoiceField(
        choices=[(action, label) for action, (label, _) in _ACTION_LABELS.items()],
        coerce=AuditAction,
        error_messages={"required": "Choose a decision."},
    )
    member_message = forms.CharField(
        label="Message to the member",
        help_text="Write nothing that shows who reported them.",
        max_length=1000,
        required=False,
        widget=forms.Textarea(attrs={"rows": 4}),
    )
    note = build_note_field()

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.initial["member_message"] = _WARNINGS.get(self.subject.category, _DEFAULT_WARNING)

    def list_options(self) -> list[tuple[str, str, str]]:
        actions = decisions.list_case_actions(self.subject)
        return [(action.value, *_ACTION_LABELS[action]) for action in actions]

    def clean(self) -> None:
        if self.cleaned_data.get("action") != AuditAction.WARN:
            self.cleaned_data["member_message"] = ""
        elif self.cleaned_data.get("member_message") == "":
            self.add_error("member_message", "A warning needs a message.")

    def apply_decision(self, moderator: User) -> str:
        decisions.decide_case(moderator=moderator, report=self.subject, **self.cleaned_data)
        return f"{self.subject} is closed: {self.cleaned_data['action'].label.lower()}."


class ReinstateForm(DecisionForm):
    prefix = "reinstate"
    # The restriction that the page showed, so that a repeated submission lifts no other.
    status = forms.TypedChoiceField(choices=UserStatus.choices, coerce=UserStatus)
    note = build_note_field()

    def describe_outcome(self, email_hash: str) -> str:
        return _REINSTATEMENT_OUTCOMES[get_restriction(email_hash)]


class ReinstateReportedMemberForm(ReinstateForm):
    def apply_decision(self, moderator: User) -> str:
        decisions.reinstate_reported_member(
            moderator=moderator, report=self.subject, **self.cleaned_data
        )
        return self.describe_outcome(self.subject.reported_email_hash)


class ReinstateMemberForm(ReinstateForm):
    def apply_decision(self, moderator: User) -> str:
        decisions.reinstate_member(moderator=moderator, member=self.subject, **self.cleaned_data)
        return self.describe_outcome(self.subject.email_hash)


class RemovePhotoForm(DecisionForm):
    prefix = "remove_photo"
    photo_id = forms.UUIDField(error_messages={"required": "Choose the photo to remove."})
    note = build_note_field()

    def apply_decision(self, moderator: User) -> str:
        decisions.remove_photo(moderator=moderator, member=self.subject, **self.cleaned_data)
        return "The photo is removed, and the member has been told."


class ReviewVerificationForm(DecisionForm):
    prefix = "review"
    closes_subject = True

    decision = forms.ChoiceField(choices=[("approve", "Approve"), ("reject", "Reject")])
    shown_photo_ids = SimpleArrayField(forms.UUIDField(), required=False)
    note = build_note_field(required=False)

    def apply_decision(self, moderator: User) -> str:
        is_approved = self.cleaned_data["decision"] == "approve"
        review_verification(
            moderator=moderator,
            verification=self.subject,
            is_approved=is_approved,
            shown_photo_ids=self.cleaned_data["shown_photo_ids"],
            note=self.cleaned_data["note"],
        )
        outcome = "verified" if is_approved else "not verified"
        return f"{self.subject} is {outcome}. The selfie is deleted."
