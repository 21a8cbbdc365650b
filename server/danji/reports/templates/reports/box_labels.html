{% extends "reports/base.html" %}
{% from "reports/parts.html" import render_choices, render_payment, render_toolbar with context %}

{% set LABELS_PER_PAGE = 8 %}

{% block title %}{{ texts.box_labels }}{% endblock %}
{% block head %}
<link rel="stylesheet" href="{{ url_for('.static', filename='box_labels.css') }}" />
{% endblock %}

{% block body %}
{{ render_toolbar(texts.box_labels, texts.label_paper_hint) }}
<main>
  {% for page_labels in labels | batch(LABELS_PER_PAGE) %}
  <div class="paper">
    {% for label in page_labels %}
    {% set order = label.order %}
    <article class="label">
      <p class="spread pickup">
        <strong>{{ format_date(order.pickup_at) }} {{ format_time(order.pickup_at) }}</strong>
        <span>#{{ order.number }} · {{ label.box_number }}/{{ label.box_count }}</span>
      </p>
      <h2>{{ order.customer_name }} <small>{{ order.phone[-4:] if order.phone }}</small></h2>
      <p class="item">
        <strong>{{ label.item.nameSnapshot }}{{ " × " ~ label.quantity if label.quantity > 1 }}</strong>
        {{ render_choices(label.item) }}
      </p>
      <div class="answers">
        {% for answer in label.answers %}
        <p>
          <span class="secondary">{{ answer.label }}</span>
          <span class="exact-text" data-type="{{ answer.type }}">{{ answer["values"] | join(", ") }}</span>
        </p>
        {% endfor %}
      </div>
      <p class="spread">
        <span class="secondary">{{ shop.name }} · {{ format_phone(shop.phone) }}</span>
        {{ render_payment(order) }}
      </p>
    </article>
    {% endfor %}
  </div>
  {% else %}
  <p class="message">{{ texts.no_orders }}</p>
  {% endfor %}
</main>
{% endblock %}
