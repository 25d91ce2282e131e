<!doctype html>
<html lang="en">
  <meta charset="utf-8" />
  <title>Odomark</title>
  <p>You can close this window.</p>
  <script>
    new BroadcastChannel('odomark.signed-in').postMessage(location.href);
  </script>
</html>
