{% extends "console/list.html" %}

{% block object-tools %}
  <form action="{% url 'admin:moderation_report_take_next' %}" method="post">
    {% csrf_token %}
    <button class="button primary" type="submit">Take next case</button>
  </form>
{% endblock %}
