{% extends "admin/change_list.html" %}
{% load admin_list unfold_list %}

{% block title %}{{ opts.verbose_name_plural|capfirst }} | {{ site_title }}{% endblock %}

{% block content %}
  <div id="changelist" class="stack">
    {% if cl.search_fields %}
      <form class="toolbar" method="get" role="search">
        <input type="search" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="Search">
        <button class="button" type="submit">Search</button>
      </form>
    {% endif %}
    {% if cl.has_filters %}
      <div class="filters">{% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}</div>
    {% endif %}
    {% if cl.result_count %}
      <div>{% unfold_result_list cl %}</div>
    {% else %}
      <p class="card empty">{{ cl.model_admin.empty_message }}</p>
    {% endif %}
  </div>
{% endblock %}
