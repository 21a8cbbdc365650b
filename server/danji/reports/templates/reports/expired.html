{% extends "reports/base.html" %}
{% block title %}{{ texts.expired_title }}{% endblock %}
{% block body %}
<main class="message">
  <h1>{{ texts.expired_title }}</h1>
  <p>{{ texts.expired_message }}</p>
</main>
{% endblock %}
