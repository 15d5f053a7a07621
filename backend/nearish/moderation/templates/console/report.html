{% extends "admin/base_site.html" %}

{% block content %}
  <div class="review">
    <div class="stack">
      <section class="card stack">
        <div class="row">
          <h2 class="page-title">{{ original.case_id }}</h2>
          <span class="tag tag-{{ original.category }}">{{ original.get_category_display }}</span>
          <span class="tag tag-{{ original.state }}">{{ original.get_state_display }}</span>
        </div>
        <p class="prose-text large" dir="auto">{{ original.description }}</p>
        {% if original.screenshot_ids %}
          {% include "console/partials/images.html" with image_ids=original.screenshot_ids label="Screenshot" variant="screenshots" %}
        {% endif %}
        <p class="muted small">
          Filed {{ original.created_at|date:"j M Y, H:i" }} UTC by
          {% if original.reporter and not original.reporter.deleted_at %}
            <a class="link" href="{% url 'admin:accounts_user_change' original.reporter_id %}">{{ original.reporter }}</a>,
            who has filed {{ filed_count }} report{{ filed_count|pluralize }} ({{ dismissed_count }} dismissed).
          {% else %}
            a member who has since deleted their account.
          {% endif %}
        </p>
      </section>

      {% if original.profile_snapshot %}
        <section class="card stack">
          <div class="row spread">
            <h2>Profile when reported</h2>
            {% if original.reported_user_id %}
              <a class="link" href="{% url 'admin:accounts_user_change' original.reported_user_id %}">Current profile and photo removal</a>
            {% else %}
              <span class="tag">Account erased</span>
            {% endif %}
          </div>
          {% include "console/partials/images.html" with image_ids=original.photo_ids label="Profile photo" %}
          {% include "console/partials/profile.html" with name=original.reported_name profile=original.profile_snapshot %}
        </section>

        <section class="card stack">
          <h2>Messages when reported <span class="tag">{{ conversation|length }}</span></h2>
          {% if conversation %}
            <div class="transcript" tabindex="0" role="log" aria-label="Messages">
              <ol>
                {% for message in conversation %}
                  <li class="{{ message.is_from_reporter|yesno:'from-reporter,from-reported' }}">
                    <p class="bubble prose-text" dir="auto">{{ message.body }}</p>
                    <p class="muted small">
                      {% if message.is_from_reporter %}Reporter{% else %}<bdi>{{ original.reported_name }}</bdi> (reported){% endif %}
                      · {{ message.sent_at|date:"j M, H:i" }} UTC
                    </p>
                  </li>
                {% endfor %}
              </ol>
            </div>
          {% else %}
            <p class="muted">The two had exchanged no messages.</p>
          {% endif %}
        </section>
      {% else %}
        <p class="card muted">This report names no member.</p>
      {% endif %}
    </div>

    <aside class="stack">
      {% if not original.closed_at %}{% include "console/partials/decision.html" %}{% endif %}
      {% include "console/partials/restriction.html" %}
      {% if original.reported_email_hash %}
        {% include "console/partials/cases.html" with heading="Other reports about this member" %}
      {% endif %}
      {% include "console/partials/history.html" %}
    </aside>
  </div>
{% endblock %}
