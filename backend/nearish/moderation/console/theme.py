"""django-unfold's configuration. The settings import it, so it imports no model."""

from django.templatetags.static import static
from django.urls import reverse_lazy

_BADGES = "nearish.moderation.console.site"

UNFOLD = {
    "SITE_TITLE": "Nearish Moderation",
    "SITE_HEADER": "Nearish",
    "SITE_SUBHEADER": "Moderation",
    "SITE_URL": None,
    "SITE_ICON": lambda request: static("console/logo.svg"),
    "SITE_FAVICONS": [{"rel": "icon", "href": lambda request: static("console/logo.svg")}],
    "STYLES": [lambda request: static("console/console.css")],
    "BORDER_RADIUS": "12px",
    "COLORS": {
        "base": {
            "50": "#F4F4FB",
            "100": "#EBEBF8",
            "200": "#DFDEF4",
            "300": "#C9CBE6",
            "400": "#A9ADD3",
            "500": "#6A6E96",
            "600": "#585C80",
            "700": "#363B75",
            "800": "#1D2040",
            "900": "#090A1B",
            "950": "#060713",
        },
        "primary": {
            "50": "#F3F1FF",
            "100": "#E8E4FF",
            "200": "#D5CFFF",
            "300": "#C4BCFF",
            "400": "#B3A8FF",
            "500": "#9D90FF",
            "600": "#5B47E6",
            "700": "#4F3BD6",
            "800": "#3F2FAE",
            "900": "#30248A",
            "950": "#1E1659",
        },
    },
    "SIDEBAR": {
        "navigation": [
            {
                "items": [
                    {
                        "title": "Reports",
                        "icon": "flag",
                        "link": reverse_lazy("admin:moderation_report_changelist"),
                        "badge": f"{_BADGES}.count_waiting_reports",
                        "badge_variant": "primary",
                    },
                    {
                        "title": "Verification",
                        "icon": "verified",
                        "link": reverse_lazy("admin:moderation_verificationrequest_changelist"),
                        "badge": f"{_BADGES}.count_waiting_verifications",
                        "badge_variant": "primary",
                    },
                    {
                        "title": "Members",
                        "icon": "group",
                        "link": reverse_lazy("admin:accounts_user_changelist"),
                    },
                    {
                        "title": "Audit log",
                        "icon": "history",
                        "link": reverse_lazy("admin:moderation_auditentry_changelist"),
                    },
                ],
            },
        ],
    },
}
