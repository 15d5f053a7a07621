<form class="card stack" method="post">
  {% csrf_token %}
  {% if original.assignee_id == request.user.id %}
    <fieldset class="stack">
      <legend><h2>Decision</h2></legend>
      <div class="options">
        {% for value, label, explanation in forms.decide.list_options %}
          <label class="option">
            <input type="radio" name="decide-action" value="{{ value }}" required{% if forms.decide.action.value == value %} checked{% endif %}>
            <span><strong>{{ label }}</strong><span class="muted small">{{ explanation }}</span></span>
          </label>
        {% endfor %}
      </div>
      {{ forms.decide.action.errors }}
    </fieldset>
    {% include "console/partials/field.html" with field=forms.decide.member_message %}
    {% include "console/partials/field.html" with field=forms.decide.note %}
    <button class="button primary" name="form" value="decide">Close the case</button>
  {% else %}
    <h2>Decision</h2>
    <input type="hidden" name="take-shown_assignee_id" value="{{ original.assignee_id|default:'' }}">
    {% if original.assignee %}
      <p class="muted">{{ original.assignee }} is reviewing this case.</p>
      <button class="button" name="form" value="take">Take over</button>
    {% else %}
      <p class="muted">Take the case to decide it. The reporter will see that it is being reviewed.</p>
      <button class="button primary" name="form" value="take">Take the case</button>
    {% endif %}
  {% endif %}
</form>
