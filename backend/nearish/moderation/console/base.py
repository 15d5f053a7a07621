"""Shared behaviour of the console's lists and review pages."""

from collections.abc import Callable, Iterator
from datetime import datetime
from typing import Any, ClassVar
from uuid import UUID

from django import forms
from django.contrib.admin import SimpleListFilter
from django.contrib.admin.templatetags.admin_urls import add_preserved_filters
from django.db.models import Q, QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.utils.html import format_html
from django.utils.timesince import timesince
from unfold.admin import ModelAdmin

from nearish.accounts.models import User
from nearish.moderation.services.audit import DecisionError


class ModeratorRequest(HttpRequest):
    """The static type of `request` behind the console's sign-in."""

    user: User


def format_elapsed_time(since: datetime) -> str:
    return format_html(
        '<time title="{}">{} ago</time>', f"{since:%d %b %Y, %H:%M} UTC", timesince(since, depth=1)
    )


def format_label(value: str, text: str) -> str:
    return format_html('<span class="tag tag-{}">{}</span>', value, text)


class ChipFilter(SimpleListFilter):
    """A row of chips, one per entry of `get_conditions`. The first is the default."""

    template = "console/partials/chips.html"

    def get_conditions(self, request: ModeratorRequest) -> dict[str, tuple[str, Q]]:
        """Map each query parameter value to its label and condition."""
        raise NotImplementedError

    def get_default(self) -> str:
        return str(self.lookup_choices[0][0])

    def lookups(self, request: Any, model_admin: Any) -> list[tuple[str, str]]:
        return [(value, label) for value, (label, _) in self.get_conditions(request).items()]

    def queryset(self, request: Any, queryset: QuerySet[Any]) -> QuerySet[Any]:
        conditions = self.get_conditions(request)
        _, condition = conditions.get(self.value() or "", conditions[self.get_default()])
        return queryset.filter(condition)

    def choices(self, changelist: Any) -> Iterator[Any]:
        for value, label in self.lookup_choices:
            yield {
                "selected": value == (self.value() or self.get_default()),
                "query_string": changelist.get_query_string({self.parameter_name: value}),
                "display": label,
            }


class ListAdmin(ModelAdmin):
    """A read-only list. None of the admin's add, change or delete views is routed."""

    actions = None
    change_list_template = "console/list.html"
    list_per_page = 50
    show_full_result_count = False
    sortable_by = ()
    list_filter: ClassVar[tuple[type[ChipFilter], ...]] = ()
    empty_message: ClassVar[str]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def lookup_allowed(self, lookup: str, value: str, request: Any = None) -> bool:
        # By default any column can be filtered from the query string, which would disclose it.
        return lookup in {list_filter.parameter_name for list_filter in self.list_filter}

    def get_urls(self) -> list[URLPattern]:
        return [self.build_route("", self.changelist_view, "changelist")]

    def build_route(self, route: str, view: Callable[..., HttpResponse], name: str) -> URLPattern:
        url_name = f"{self.opts.app_label}_{self.opts.model_name}_{name}"
        return path(route, self.admin_site.admin_view(view), name=url_name)


class DecisionForm(forms.Form):
    """One of a review page's forms. Its submit button posts the form's `prefix` as `form`."""

    # Whether the subject leaves its queue, so that the list is the next page to show.
    closes_subject = False

    def __init__(self, *args: Any, subject: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.subject = subject

    def apply_decision(self, moderator: User) -> str:
        """Carry out the decision, and return a confirmation for the moderator."""
        raise NotImplementedError


class ReviewAdmin(ListAdmin):
    """A list whose rows open a page of evidence and decision forms."""

    review_template: ClassVar[str]
    form_classes: ClassVar[tuple[type[DecisionForm], ...]]

    def get_review_context(self, subject: Any) -> dict[str, Any]:
        return {}

    def get_urls(self) -> list[URLPattern]:
        return [*super().get_urls(), self.build_route("<uuid:pk>/", self.review_view, "change")]

    def review_view(self, request: ModeratorRequest, pk: UUID) -> HttpResponse:
        subject = self.get_queryset(request).filter(pk=pk).first()
        if subject is None:
            self.message_user(request, f"That {self.opts.verbose_name} no longer exists.", "error")
            return redirect(self._get_list_url(request))

        decision_forms = {
            form_class.prefix: form_class(
                request.POST if request.POST.get("form") == form_class.prefix else None,
                subject=subject,
            )
            for form_class in self.form_classes
        }
        form = decision_forms.get(request.POST.get("form"))
        if form is not None and form.is_valid():
            try:
                self.message_user(request, form.apply_decision(request.user), "success")
            except DecisionError as error:
                self.message_user(request, str(error), "error")
                subject.refresh_from_db()
            else:
                if form.closes_subject:
                    return redirect(self._get_list_url(request))
                return redirect(request.get_full_path())

        context = {
            **self.admin_site.each_context(request),
            **self.get_review_context(subject),
            "title": str(subject),
            "opts": self.opts,
            "original": subject,
            "forms": decision_forms,
        }
        return TemplateResponse(request, self.review_template, context)

    def _get_list_url(self, request: HttpRequest) -> str:
        return add_preserved_filters(
            {"opts": self.opts, "preserved_filters": self.get_preserved_filters(request)},
            reverse(f"admin:{self.opts.app_label}_{self.opts.model_name}_changelist"),
        )
