{% extends "admin/base_site.html" %}

{% block content %}
  <div class="review">
    <div class="stack">
      <section class="card stack">
        {% include "console/partials/profile.html" with name=original.display_name profile=original %}
        <p class="row muted small">
          <span class="tag tag-{{ original.status }}">{{ original.get_status_display }}</span>
          {% if original.email %}{{ original.email }} ·{% endif %} Joined {{ original.created_at|date:"j M Y" }}
        </p>
      </section>

      {% if original.photo_ids %}
        <form class="card stack" method="post">
          {% csrf_token %}
          <h2>Photos</h2>
          <p class="muted">
            Choose a photo to remove it for good. The member is told.
            {% if original.photo_ids|length == 1 %}This is the only one, so the profile will be offline until they add another.{% endif %}
          </p>
          <div class="images">
            {% for photo_id in original.photo_ids %}
              <label class="photo-choice">
                <img src="{% url 'admin:image' photo_id %}" alt="Profile photo {{ forloop.counter }}">
                <input type="radio" name="remove_photo-photo_id" value="{{ photo_id }}" required>
              </label>
            {% endfor %}
          </div>
          {{ forms.remove_photo.photo_id.errors }}
          {% include "console/partials/field.html" with field=forms.remove_photo.note %}
          <div><button class="button danger" name="form" value="remove_photo">Remove the photo</button></div>
        </form>
      {% endif %}
    </div>

    <aside class="stack">
      {% include "console/partials/restriction.html" %}
      {% include "console/partials/cases.html" with heading="Reports about this member" %}
      {% include "console/partials/history.html" %}
    </aside>
  </div>
{% endblock %}
