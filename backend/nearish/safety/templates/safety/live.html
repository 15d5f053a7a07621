{% load static %}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="robots" content="noindex, nofollow">
  <meta name="format-detection" content="telephone=no">
  {# Link previews read the title, so it names nobody. #}
  <title>Live location · Nearish</title>
  <link rel="icon" href="{% static 'safety/logo.svg' %}">
  <link rel="stylesheet" href="{% static 'safety/live.css' %}">
  <script type="module" src="{% static 'safety/live.js' %}"></script>
  {% if state != "ended" %}<noscript><meta http-equiv="refresh" content="15"></noscript>{% endif %}
</head>
<body>
<main data-state="{{ state }}" data-kind="{{ share.kind }}" data-recorded-at="{{ fix.recorded_at|date:'U' }}">
  <header>
    <img src="{% static 'safety/logo.svg' %}" width="28" height="28" alt="">
    <strong>Nearish</strong>
    <span id="status" class="pill status" data-region>
      {% if state == "live" %}<time datetime="{{ share.expires_at.isoformat }}">Live · {{ remaining }} left</time>
      {% elif state == "stale" %}No recent update
      {% elif state == "waiting" %}Waiting
      {% else %}Ended{% endif %}
    </span>
  </header>

  <div id="map" class="map{% if map %} with-image{% endif %}" aria-hidden="true" data-region>
    {% if map %}
      <picture>
        <source media="(prefers-color-scheme: dark)" srcset="{{ map.dark_url }}">
        <img src="{{ map.light_url }}" alt="">
      </picture>
      <svg class="accuracy" viewBox="0 0 {{ map.width }} {{ map.height }}"><circle cx="50%" cy="50%" r="{{ map.accuracy_radius }}"/></svg>
    {% endif %}
    {% if fix %}
      <bdi class="marker-label">{{ name }}</bdi>
      <span class="marker"></span>
    {% else %}
      <span class="disc">{% if state == "ended" %}{% include "safety/icon.html" with icon="map-pin-off" %}{% else %}{% include "safety/icon.html" with icon="hourglass" %}{% endif %}</span>
    {% endif %}
  </div>

  <div class="sheet">
    <div id="summary" aria-live="polite" data-region>{% include "safety/summary.html" %}</div>

    <p id="offline" class="notice" role="alert" hidden>This page can’t reach Nearish, so it may be out of date. Trying again…</p>

    <dl id="details" class="card" data-region{% if not fix %} hidden{% endif %}>
      {% if fix %}
        <div><dt>{% include "safety/icon.html" with icon="refresh-cw" %}Updated</dt><dd data-age-seconds="{{ fix.age_seconds }}">{{ age }} ago</dd></div>
        <div><dt>{% include "safety/icon.html" with icon="crosshair" %}Accuracy</dt><dd>± {{ accuracy }}</dd></div>
        <div><dt>{% include "safety/icon.html" with icon="battery-medium" %}Battery</dt><dd>{% if fix.battery_percent is None %}Unknown{% else %}{{ fix.battery_percent }}%{% endif %}</dd></div>
        <div class="position"><dt>{% include "safety/icon.html" with icon="map-pin" %}{% if state == "live" %}Position{% else %}Last position{% endif %}</dt><dd data-testid="coordinates">{{ coordinates }}</dd></div>
      {% endif %}
    </dl>

    <div id="actions" class="actions" data-region>
      {% if state != "ended" or is_panic %}
        <a class="button{% if is_panic %} urgent{% endif %}" href="tel:{{ police_number }}">{% include "safety/icon.html" with icon="phone" %}{% if share.police_number %}Call police{% else %}Emergency call{% endif %} · {{ police_number }}</a>
      {% endif %}
      {% if fix %}
        <a class="button" href="{{ maps_url }}" target="_blank" rel="noreferrer">{% include "safety/icon.html" with icon="map" %}Open in maps</a>
      {% endif %}
    </div>
  </div>
</main>
</body>
</html>
