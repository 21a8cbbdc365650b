<h2>E-mail</h2>
<table>
  {% for mail in list_recordings("mail")[-20:] | reverse %}
  <tr><td>{{ mail.recipient }}</td><td><strong>{{ mail.subject }}</strong><br>{{ mail.body | urlize(nofollow=true) }}</td></tr>
  {% else %}
  <tr><td>No e-mail has been sent.</td></tr>
  {% endfor %}
</table>
