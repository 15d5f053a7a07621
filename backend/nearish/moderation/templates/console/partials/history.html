<section class="card stack">
  <h2>History</h2>
  <ul class="entries">
    {% for entry in audit_entries %}
      <li>
        <p class="row">
          <span class="tag tag-{{ entry.action }}">{{ entry.get_action_display }}</span>
          {% if entry.report and entry.report != original %}
            <a class="case-id" href="{% url 'admin:moderation_report_change' entry.report.id %}">{{ entry.report.case_id }}</a>
          {% endif %}
        </p>
        {% if entry.note %}<p class="prose-text">{{ entry.note }}</p>{% endif %}
        {% if entry.member_message %}<p class="muted prose-text">Told the member: “{{ entry.member_message }}”</p>{% endif %}
        <p class="muted small">{{ entry.moderator }} · {{ entry.created_at|date:"j M Y, H:i" }} UTC</p>
      </li>
    {% empty %}
      <li class="muted">No decisions yet.</li>
    {% endfor %}
  </ul>
</section>
