{% set text = translations[language] %}
{% set other_language = "en" if language == "ko" else "ko" %}
{% macro password_field(name, hint="") %}
  {% set is_invalid = invalid_field == name %}
  <label for="{{ name }}">{{ text[name] }}</label>
  <input id="{{ name }}" name="{{ name }}" type="password" autocomplete="new-password" required
    minlength="8" aria-describedby="{{ name }}-note" aria-invalid="{{ is_invalid | lower }}">
  {% if is_invalid %}
    <p id="{{ name }}-note" class="note error" role="alert">{{ text[name ~ "_error"] }}</p>
  {% else %}
    <p id="{{ name }}-note" class="note">{{ hint }}</p>
  {% endif %}
{% endmacro %}
<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{ text[state ~ "_title"] }} · {{ text.app_name }}</title>
  <style>
    * { box-sizing: border-box; margin: 0; }
    body { background: #f8f9fa; color: #1e2329; font: 15px/1.5 -apple-system, Roboto, sans-serif;
      word-break: keep-all; }
    header { background: linear-gradient(to right, #e65c00, #dd2476); color: #fff;
      font-size: 32px; font-weight: 700; padding: 32px 16px 72px; text-align: center; }
    main { margin: -48px auto 32px; max-width: 452px; padding: 0 16px; text-align: center; }
    section { background: #fff; border-radius: 20px; box-shadow: 0 2px 8px #0001; padding: 28px 24px; }
    h1 { font-size: 22px; margin-bottom: 4px; }
    p { color: #5e6770; text-wrap: balance; }
    form { margin-top: 8px; text-align: left; }
    label { color: #5e6770; display: block; font-size: 13px; font-weight: 600; margin: 16px 0 6px; }
    input, button { border-radius: 12px; font: inherit; font-size: 16px; min-height: 50px; width: 100%; }
    input { border: 1.5px solid #e1e4e8; color: inherit; padding: 0 14px; }
    input:read-only { background: #f8f9fa; }
    input[aria-invalid="true"] { border-color: #b42318; }
    :focus-visible { outline: 2px solid #e65c00; outline-offset: 1px; }
    button { background: #cc4b00; border: 0; color: #fff; font-weight: 700; margin-top: 20px; }
    button:active { opacity: 0.8; }
    a { color: #c44800; display: inline-block; font-weight: 600; margin-top: 8px; padding: 12px;
      text-decoration: none; }
    svg { border-radius: 50%; fill: none; height: 72px; margin-bottom: 12px; padding: 18px;
      stroke: currentColor; stroke-linecap: round; stroke-linejoin: round; stroke-width: 2; width: 72px; }
    .done { background: #e3f9e5; color: #17702e; }
    .expired { background: #fff5f0; color: #e65c00; }
    .note { font-size: 13px; margin-top: 4px; }
    .error { color: #b42318; }
  </style>
</head>
<body>
  <header>{{ text.app_name }}</header>
  <main>
    <section>
      {% if state == "done" %}
        <svg class="done" viewBox="0 0 24 24" aria-hidden="true"><path d="m4 13 5 5L20 6"/></svg>
      {% elif state == "expired" %}
        <svg class="expired" viewBox="0 0 24 24" aria-hidden="true">
          <circle cx="12" cy="12" r="10"/><path d="M12 6v6l4 2"/>
        </svg>
      {% endif %}
      <h1>{{ text[state ~ "_title"] }}</h1>
      <p>{{ text[state ~ "_body"] }}</p>
      {% if state == "form" %}
        <form method="post">
          <label for="email">{{ text.email }}</label>
          <input id="email" value="{{ email }}" autocomplete="username" readonly>
          {{ password_field("password", text.password_hint) }}
          {{ password_field("confirmation") }}
          <button>{{ text.submit }}</button>
        </form>
      {% endif %}
    </section>
    {% if state != "done" %}
      <a href="{{ url_for('.show_reset_form', language=other_language, token=token) }}"
        lang="{{ other_language }}">{{ translations[other_language].language_name }}</a>
    {% endif %}
  </main>
</body>
</html>
