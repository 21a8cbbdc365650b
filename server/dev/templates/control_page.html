<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Danji development controls</title>
    <style>
      body { margin: 0; background: #f8f9fa; color: #1e2329; font: 15px/1.5 system-ui, sans-serif; }
      h1 { margin: 0; padding: 24px; background: linear-gradient(90deg, #e65c00, #dd2476); color: #fff; }
      h2 { margin-top: 0; }
      section { max-width: 920px; margin: 16px auto; padding: 20px; border-radius: 12px; background: #fff; }
      form { display: flex; flex-wrap: wrap; gap: 8px; align-items: center; margin: 8px 0; }
      input, select, textarea, button { padding: 8px 12px; border: 1px solid #e1e4e8; border-radius: 8px; font: inherit; }
      button { border: 0; background: #cc4b00; color: #fff; font-weight: 600; cursor: pointer; }
      table { width: 100%; border-collapse: collapse; }
      th, td { padding: 8px; border-top: 1px solid #eef0f2; text-align: left; vertical-align: top; white-space: pre-wrap; overflow-wrap: anywhere; }
    </style>
  </head>
  <body>
    <h1>Danji development controls</h1>
    {% for section in sections %}
    <section id="{{ section }}">{% include "control/" ~ section ~ ".html" %}</section>
    {% endfor %}
  </body>
</html>
