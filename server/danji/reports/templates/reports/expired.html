{% extends "reports/base.html" %}
{% block title %}{{ texts.expired_title }}{% endblock %}
{% block body %}
<main class="message">
  <svg viewBox="0 0 24 24" aria-hidden="true">
    <circle cx="12" cy="12" r="9" />
    <path d="M12 7v5h4" />
  </svg>
  <h1>{{ texts.expired_title }}</h1>
  <p>{{ texts.expired_message }}</p>
</main>
{% endblock %}
