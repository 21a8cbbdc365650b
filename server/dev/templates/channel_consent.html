<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Fake Instagram sign-in</title>
  </head>
  <body>
    <h1>Fake Instagram sign-in</h1>
    <form action="{{ callback_path }}">
      <input type="hidden" name="state" value="{{ state }}">
      <label>Username <input name="code" value="{{ username }}" required></label>
      <button>Allow</button>
      <a href="{{ callback_path }}?{{ {'state': state, 'error': 'access_denied'} | urlencode }}">Deny</a>
    </form>
  </body>
</html>
