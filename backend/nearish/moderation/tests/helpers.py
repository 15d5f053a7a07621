QUEUE_URL = "/console/moderation/report/"


def get_page_url(subject):
    return f"/console/{subject._meta.app_label}/{subject._meta.model_name}/{subject.pk}/"


def submit_form(console, subject, form, **fields):
    """Post one of the forms on the page of `subject`, and return the page that follows."""
    body = {f"{form}-{name}": value for name, value in fields.items()}
    return console.post(get_page_url(subject), {"form": form, **body}, follow=True)


def decide_case(console, report, action, **fields):
    submit_form(console, report, "take")
    return submit_form(console, report, "decide", action=action, **{"note": "Checked.", **fields})
