<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <title>Ovoo preview</title>
    <link rel="icon" href="/mark.svg" />
  </head>
  <body>
    <div id="root">
      <p style="margin: 40vh auto; font: 15px system-ui">
        Loading the Ovoo preview. The first start compiles its dependencies.
      </p>
    </div>
    <script type="module" src="./panel/main.tsx"></script>
  </body>
</html>
