<section class="card stack">
  <h2>{{ heading }} <span class="tag">{{ case_count }}</span></h2>
  {% if cases %}
    <ul class="entries">
      {% for case in cases %}
        <li>
          <p class="row">
            <a class="case-id" href="{% url 'admin:moderation_report_change' case.id %}">{{ case.case_id }}</a>
            <span class="tag tag-{{ case.category }}">{{ case.get_category_display }}</span>
            <span class="tag tag-{{ case.state }}">{{ case.get_state_display }}</span>
          </p>
          <p class="muted small">{{ case.created_at|date:"j M Y" }} · {{ case.description|truncatechars:70 }}</p>
        </li>
      {% endfor %}
    </ul>
  {% endif %}
</section>
