<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <title>Returning to Ovoo</title>
    <link rel="icon" href="/mark.svg" />
  </head>
  <body>
    <p>You can close this window.</p>
    <script type="module" src="./callback.ts"></script>
  </body>
</html>
