<p class="name">
  <bdi>{{ name|default:"No name" }}</bdi>{% if profile.age %}, {{ profile.age }}{% endif %}
  {% if profile.has_badge %}<span class="tag tag-approve_verification">Verified</span>{% endif %}
</p>
{% if profile.bio %}<p class="prose-text" dir="auto">{{ profile.bio }}</p>{% endif %}
{% if profile.interests %}
  <p class="row">{% for interest in profile.interests %}<span class="tag">{{ interest }}</span>{% endfor %}</p>
{% endif %}
