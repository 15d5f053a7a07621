{% extends "admin/base_site.html" %}

{% block content %}
  {% if original.state == "pending" %}
    <form class="stack" method="post">
      {% csrf_token %}
      <input type="hidden" name="form" value="review">
      <input type="hidden" name="review-shown_photo_ids" value="{{ original.user.photo_ids|join:',' }}">
      <div class="verification">
        <section class="card stack">
          <h2>Selfie</h2>
          <img class="selfie-large" src="{% url 'admin:image' original.selfie_id %}" alt="Selfie">
        </section>
        <section class="card stack">
          <div class="row spread">
            <h2>Profile photos</h2>
            <a class="link" href="{% url 'admin:accounts_user_change' original.user_id %}">Open the member</a>
          </div>
          {% include "console/partials/images.html" with image_ids=original.user.photo_ids label="Profile photo" variant="large" %}
          {% include "console/partials/profile.html" with name=original.user.display_name profile=original.user %}
        </section>
      </div>
      <section class="card stack">
        <h2>Is this the same person?</h2>
        {% include "console/partials/field.html" with field=forms.review.note %}
        <div class="row">
          <button class="button primary" name="review-decision" value="approve">Approve</button>
          <button class="button" name="review-decision" value="reject">Reject</button>
          <span class="muted small">The selfie is deleted either way.</span>
        </div>
      </section>
    </form>
  {% else %}
    <p class="card empty">This request was {{ original.state }} on {{ original.reviewed_at|date:"j M Y" }}, and its selfie is deleted.</p>
  {% endif %}
{% endblock %}
