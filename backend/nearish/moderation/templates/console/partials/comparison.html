<span class="comparison">
  <img class="selfie" src="{% url 'admin:image' verification.selfie_id %}" alt="Selfie" loading="lazy">
  {% for photo_id in verification.user.photo_ids %}
    <img src="{% url 'admin:image' photo_id %}" alt="Profile photo {{ forloop.counter }}" loading="lazy">
  {% endfor %}
</span>
