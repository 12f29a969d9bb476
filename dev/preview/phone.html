<!doctype html>
<html lang="ko">
  <head>
    <meta charset="utf-8" />
    <title>Ovoo</title>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
