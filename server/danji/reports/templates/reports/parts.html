{% macro render_toolbar(title, hint) %}
<header class="toolbar">
  <p><strong>{{ title }}</strong><br />{{ hint }}</p>
  <button type="button" id="print-button">{{ texts.print_button }}</button>
  <script src="{{ url_for('.static', filename='print.js') }}"></script>
</header>
{% endmacro %}

{% macro render_choices(item) %}{{ item.choices | join(" · ", attribute="name") }}{% endmacro %}

{% macro render_payment(order) %}
{% if order.balance_due %}
<span class="flag">{{ texts.balance_due.format(format_won(order.balance_due)) }}</span>
{% else %}
<span>{{ texts.paid }}</span>
{% endif %}
{% endmacro %}
