<h2>Clock</h2>
<p>Server time: <strong>{{ get_dev_time() }}</strong></p>
<form method="post" action="/dev/clock/advance">
  <label>Hours <input name="hours" type="number" step="any" value="6" required></label>
  <button>Advance clock</button>
  <button formaction="/dev/clock/reset">Reset clock</button>
</form>
