{% macro connection_fields() %}
<label>Shop <select name="slug">{% for shop in shops %}<option value="{{ shop.slug }}">{{ shop.name }}</option>{% endfor %}</select></label>
<label>Channel <select name="channel"><option>instagram</option><option>kakao</option><option>naver</option></select></label>
{% endmacro %}
<h2>Channels</h2>
<p>In the app, the fake accepts every key and Instagram username except <code>invalid</code>.</p>
<form method="post" action="/dev/channels/inject" enctype="multipart/form-data">
  {{ connection_fields() }}
  <label>Customer <input name="name" value="Yoon Sua" required></label>
  <label>Text <textarea name="text" rows="2" cols="40">Can I order a cake for Saturday?</textarea></label>
  <label>Image <input name="image" type="file" accept="image/*"></label>
  <label>Event <select name="kind"><option>message</option><option>echo</option><option>unsend</option><option>sessionClosed</option></select></label>
  <label>Message id <input name="messageId" placeholder="random" size="10"></label>
  <label><input name="unsupported" type="checkbox"> Unsupported attachment</label>
  <button>Inject event</button>
</form>
<hr>
<form method="post" action="/dev/channels/send-outcome">
  {{ connection_fields() }}
  <label>Outcome <select name="outcome">
    <option>sent</option><option>retryable</option><option>rejected</option><option>unknown</option><option>windowClosed</option><option>credentialsExpired</option>
  </select></label>
  <button>Set send outcome</button>
  <button formaction="/dev/channels/expire">Expire token</button>
  <button formaction="/dev/channels/connect">Connect</button>
</form>
<table>
  <tr><th>Connection</th><th>Status</th><th>Send outcome</th><th>Latest replies</th></tr>
  {% for shop in shops %}{% for connection in list_fake_connections(shop) %}
  <tr>
    <td>{{ shop.name }}: {{ connection.channel }}</td>
    <td>{{ connection.status }}</td>
    <td>{{ connection.outcome }}</td>
    <td>{% for reply in connection.replies[-5:] | reverse %}<div><strong>{{ reply.thread_id }}</strong> {{ reply.text or reply.image_url }}</div>{% endfor %}</td>
  </tr>
  {% endfor %}{% endfor %}
</table>
