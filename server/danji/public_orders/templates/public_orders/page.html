<!DOCTYPE html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="format-detection" content="telephone=no" />
    <meta name="theme-color" content="#E65C00" />
    <title>{{ title }}</title>
    {% if shop and shop.thumbnail_url %}
    <link rel="icon" href="{{ shop.thumbnail_url }}" />
    {% elif assets.icon %}
    <link rel="icon" href="{{ url_for('.get_asset', file_name=assets.icon) }}" />
    {% endif %} {% if shop %}
    <meta name="description" content="{{ description }}" />
    <meta property="og:type" content="website" />
    <meta property="og:site_name" content="{{ shop.name }}" />
    <meta property="og:title" content="{{ title }}" />
    <meta property="og:description" content="{{ description }}" />
    {% endif %} {% if image_url %}
    <meta property="og:image" content="{{ image_url }}" />
    <meta name="twitter:card" content="summary_large_image" />
    {% endif %} {% for file_name in assets.style_sheets %}
    <link rel="stylesheet" href="{{ url_for('.get_asset', file_name=file_name) }}" />
    {% endfor %} {% if assets.script %}
    <script type="module" src="{{ url_for('.get_asset', file_name=assets.script) }}"></script>
    {% endif %}
  </head>
  <body>
    <div id="root">
      <main class="fallback">
        <h1>{{ title }}</h1>
        <p>{{ fallback }}</p>
      </main>
    </div>
    <script type="application/json" id="page-data">
      {{ page_data | tojson }}
    </script>
  </body>
</html>
