{% load static %}<svg class="icon" aria-hidden="true"><use href="{% static 'safety/icons.svg' %}#{{ icon }}"/></svg>
