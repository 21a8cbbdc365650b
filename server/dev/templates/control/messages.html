{% set controls = get_message_controls() %}
<h2>Automatic messages</h2>
<form method="post" action="/dev/messages/mode">
  <label>Phone <input name="phone" type="tel" placeholder="Blank for every number"></label>
  <label>Result
    <select name="mode">{% for mode in controls.modes %}<option>{{ mode }}</option>{% endfor %}</select>
  </label>
  <button>Set result</button>
</form>
{% for phone, mode in controls.active_modes.items() %}<p>{{ phone }}: <strong>{{ mode }}</strong></p>{% endfor %}

<h3>Templates in review</h3>
<table>
  {% for shop_name, template in controls.reviews %}
  <tr>
    <td>{{ shop_name }}<br>{{ template.trigger }}</td>
    <td>{{ template.body }}</td>
    <td style="white-space: normal">
      <form method="post" action="/dev/messages/review">
        <input type="hidden" name="templateId" value="{{ template.id }}">
        <input name="comment" aria-label="Reason for rejecting" placeholder="Reason for rejecting">
        <button name="status" value="approved">Approve</button>
        <button name="status" value="rejected">Reject</button>
      </form>
    </td>
  </tr>
  {% else %}
  <tr><td>No template is in review.</td></tr>
  {% endfor %}
</table>

<h3>Sends</h3>
<table>
  {% for message in list_recordings("messages")[-20:] | reverse %}
  <tr><td>{{ message.sentAt }}<br>{{ message.phone }}<br>{{ message.type }}: <strong>{{ message.outcome }}</strong></td><td>{{ message.text | urlize(nofollow=true) }}</td></tr>
  {% else %}
  <tr><td>No message has been sent.</td></tr>
  {% endfor %}
</table>
