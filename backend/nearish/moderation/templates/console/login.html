{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block title %}Sign in | {{ site_title }}{% endblock %}

{% block base %}
  <main class="sign-in">
    <form class="card stack" action="{{ app_path }}" method="post">
      {% csrf_token %}
      <img src="{% static 'console/logo.svg' %}" alt="" width="56" height="56">
      <div>
        <h1 class="page-title">Nearish Moderation</h1>
        <p class="muted">Sign in with your password and authenticator app.</p>
      </div>
      {% for error in form.non_field_errors %}<p class="notice error" role="alert">{{ error }}</p>{% endfor %}
      {% for field in form %}{% include "console/partials/field.html" %}{% endfor %}
      <button class="button primary" type="submit">Sign in</button>
    </form>
  </main>
{% endblock %}
