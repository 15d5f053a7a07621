<div class="images {{ variant }}">
  {% for image_id in image_ids %}
    {% url "admin:image" image_id as image_url %}
    <a href="{{ image_url }}" target="_blank" rel="noopener"><img src="{{ image_url }}" alt="{{ label }} {{ forloop.counter }}"></a>
  {% endfor %}
</div>
