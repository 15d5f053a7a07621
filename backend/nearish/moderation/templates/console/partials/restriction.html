{% if restriction %}
  <form class="card stack" method="post">
    {% csrf_token %}
    <input type="hidden" name="reinstate-status" value="{{ restriction }}">
    <h2>{% if restriction == "banned" %}This member is banned{% else %}This member is suspended for age{% endif %}</h2>
    <p class="muted">Reversing restores the account and its conversations. The member comes back hidden.{% if restriction == "banned" %} A suspension for age stays in effect.{% endif %}</p>
    {% include "console/partials/field.html" with field=forms.reinstate.note %}
    <button class="button" name="form" value="reinstate">Reverse the {% if restriction == "banned" %}ban{% else %}suspension{% endif %}</button>
  </form>
{% endif %}
