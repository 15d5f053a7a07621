{% if is_panic %}
  <span class="pill kind">{% include "safety/icon.html" with icon="siren" %}Panic alert</span>
{% elif share and state != "ended" %}
  <span class="pill kind">{% include "safety/icon.html" with icon="navigation" %}Location share</span>
{% endif %}

{% if is_unavailable %}
  <h1>We can’t load this location right now</h1>
  <p>This page keeps trying. Use the position in the text message if it has one, and if you think someone is in danger, call the police.</p>
{% elif not share %}
  <h1>Waiting for their phone</h1>
  <p>It may have no signal yet. This page updates by itself when it connects. Until then, use the position in the text message if it has one.</p>
  <p>A link works for up to 4 hours. If you think someone is in danger, call the police.</p>
{% elif share.stopped_at %}
  <h1><bdi>{{ name }}</bdi> stopped sharing</h1>
  <p>This link no longer shows a location. If you’re still worried, call or text <bdi>{{ name }}</bdi>.</p>
{% elif state == "ended" and is_panic %}
  <h1><bdi>{{ name }}</bdi> didn’t stop this alert</h1>
  <p>Live sharing ran out of time.{% if fix %} The last position stays here for 24 hours.{% endif %} If you can’t reach <bdi>{{ name }}</bdi>, call the police.</p>
{% elif state == "ended" %}
  <h1>Sharing has ended</h1>
  <p>The time <bdi>{{ name }}</bdi> chose is up, and this link no longer shows a location.</p>
{% else %}
  <h1><bdi>{{ name }}</bdi> {% if is_panic %}may need urgent help{% else %}is sharing their location{% endif %}</h1>
  {% if state == "waiting" %}
    <p class="notice">Waiting for the phone to send a position. This page updates by itself.</p>
  {% elif state == "stale" %}
    <p class="notice">No update for over 2 minutes. The phone may be off or out of signal.</p>
  {% endif %}
  <p>You’re <bdi>{{ name }}</bdi>’s trusted contact. {% if is_panic %}If you can’t reach <bdi>{{ name }}</bdi>, call the police.{% else %}Anyone with this link can see the location until sharing ends.{% endif %}</p>
{% endif %}
