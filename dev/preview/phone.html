<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Ovoo</title>
  </head>
  <body>
    <div id="root">
      <img
        src="/mark.svg"
        alt="Loading"
        width="72"
        style="position: fixed; inset: 0; margin: auto" />
    </div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
