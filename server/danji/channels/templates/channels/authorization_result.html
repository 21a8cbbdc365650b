<!doctype html>
<html lang="{{ language }}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{{ title }} · Danji</title>
    <style>
      body { margin: 0; background: #f8f9fa; color: #1e2329; font: 16px/1.5 -apple-system, Roboto, system-ui, sans-serif; word-break: keep-all; overflow-wrap: anywhere; }
      header { padding: 24px 24px 72px; background: linear-gradient(90deg, #e65c00, #dd2476); color: #fff; font-size: 26px; font-weight: 700; text-align: center; }
      main { box-sizing: border-box; width: min(420px, 100% - 32px); margin: -48px auto 24px; padding: 32px 24px; border-radius: 20px; background: #fff; box-shadow: 0 2px 8px rgb(0 0 0 / 6%); text-align: center; }
      svg { width: 40px; height: 40px; padding: 20px; border-radius: 50%; background: #fef3c7; fill: none; stroke: #92400e; stroke-linecap: round; stroke-linejoin: round; stroke-width: 2.5; }
      svg.signed-in { background: #e3f9e5; stroke: #17702e; }
      h1 { margin: 12px 0 8px; font-size: 20px; }
      p { margin: 8px 0 0; color: #5e6770; }
      output { display: block; margin: 16px 0; padding: 12px; border-radius: 12px; background: #f8f9fa; font-size: 36px; font-weight: 700; font-variant-numeric: tabular-nums; letter-spacing: 6px; -webkit-user-select: all; user-select: all; }
    </style>
  </head>
  <body>
    <header>{{ "단지" if language == "ko" else "Danji" }}</header>
    <main>
      {% if confirmation_code %}
      <svg class="signed-in" viewBox="0 0 24 24" aria-hidden="true"><path d="m5 13 4.5 4.5L19 7"/></svg>
      {% else %}
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v10m0 5.5v.01"/></svg>
      {% endif %}
      <h1>{{ title }}</h1>
      {% if confirmation_code %}<output>{{ confirmation_code }}</output>{% endif %}
      <p>{{ instruction }}</p>
    </main>
  </body>
</html>
