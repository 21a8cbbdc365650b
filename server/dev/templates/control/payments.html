<h2>Bank alerts</h2>
<p>Copy a shop's alerts and paste them into Payments in the app.</p>
<table>
  {% for shop in shops %}
  <tr><td>{{ shop.name }}</td><td>{{ list_bank_alerts(shop) | join("\n") or "No order is unpaid." }}</td></tr>
  {% endfor %}
</table>
