<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <title>Belfry</title>
    <link rel="icon" href="./preview/icon.svg" />
    <link rel="stylesheet" href="./preview/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"><img src="./preview/icon.svg" alt="" /></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
