<!DOCTYPE html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="format-detection" content="telephone=no" />
    <title>{% block title %}{% endblock %}</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="{{ url_for('.static', filename='documents.css') }}" />
    {% block head %}{% endblock %}
  </head>
  <body>
    {% block body %}{% endblock %}
  </body>
</html>
