{% extends "reports/base.html" %}
{% from "reports/parts.html" import render_choices, render_payment, render_toolbar with context %}

{% set is_range = dates.first_date != dates.last_date %}
{% set period = format_date(dates.first_date) ~ (" – " ~ format_date(dates.last_date) if is_range else "") %}

{% macro render_photos(photos) %}
<span class="photos">
  {% for photo in photos %}<img src="{{ photo.thumbnailUrl }}" alt="" />{% endfor %}
</span>
{% endmacro %}

{% macro render_answers(answers) %}
{% for answer in answers %}
<dl class="answer">
  <dt>{{ answer.label }}</dt>
  {% if answer.photos %}
  <dd>{{ render_photos(answer.photos) }}</dd>
  {% else %}
  <dd class="exact-text" data-type="{{ answer.type }}">{{ answer["values"] | join(", ") }}</dd>
  {% endif %}
</dl>
{% endfor %}
{% endmacro %}

{% block title %}{{ texts.prep_sheet }} · {{ period }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('.static', filename='prep_sheet.css') }}" />
{% endblock %}

{% block body %}
{{ render_toolbar(texts.prep_sheet, period) }}
<main class="paper">
  <div class="heading">
    <h1>{{ period }}</h1>
    <p class="secondary">
      {{ shop.name }} · {{ texts.prep_sheet }} · {{ texts.order_count.format(orders | length) }}<br />
      {{ texts.printed_at.format(format_date(now) ~ " " ~ format_time(now)) }}
    </p>
  </div>

  {% if not orders %}
  <p class="message">{{ texts.no_orders }}</p>
  {% else %}
  {% set unconfirmed_count = orders | selectattr("status", "eq", "requested") | list | length %}
  <h2>
    {{ texts.quantities }}
    {% if unconfirmed_count %}
    <span class="secondary">{{ texts.includes_unconfirmed.format(unconfirmed_count) }}</span>
    {% endif %}
  </h2>
  <div class="totals">
    {% for total in item_totals %}
    <section>
      <h3 class="spread"><span>{{ total.name }}</span><span>{{ total.quantity }}</span></h3>
      {% for choices, quantity in total.variants if choices or total.variants | length > 1 %}
      <p class="spread"><span>{{ choices or texts.no_options }}</span><span>{{ quantity }}</span></p>
      {% endfor %}
    </section>
    {% endfor %}
  </div>

  {% for order in orders %}
  {% if loop.changed(format_date(order.pickup_at)) %}
  <h2>{{ format_date(order.pickup_at) if is_range else texts.orders }}</h2>
  {% endif %}
  <article class="order">
    <div class="customer">
      <h3>
        <span class="checkbox">{{ "✓" if order.status in ("ready", "pickedUp", "noShow") }}</span>
        {{ format_time(order.pickup_at) }}
      </h3>
      {% if is_range %}<span class="secondary">{{ format_date(order.pickup_at) }}</span>{% endif %}
      <strong>{{ order.customer_name }}</strong>
      <span class="secondary">#{{ order.number }}{{ " · " ~ format_phone(order.phone) if order.phone }}</span>
      {{ render_payment(order) }}
      {% if order.status == "requested" %}<span class="flag">{{ texts.unconfirmed }}</span>{% endif %}
    </div>
    <div class="lines">
      {% for item in order.items %}
      <div>
        <p><strong>{{ item.nameSnapshot }} × {{ item.qty }}</strong> {{ render_choices(item) }}</p>
        {{ render_answers(item.answers) }}
      </div>
      {% endfor %}
      {% if order.answers or order.photos or order.note %}
      <div>
        {{ render_answers(order.answers) }}
        {% if order.photos %}{{ render_photos(order.photos) }}{% endif %}
        {% if order.note %}
        <dl class="answer">
          <dt>{{ texts.note }}</dt>
          <dd class="exact-text">{{ order.note }}</dd>
        </dl>
        {% endif %}
      </div>
      {% endif %}
    </div>
  </article>
  {% endfor %}
  {% endif %}
</main>
{% endblock %}
