<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Craftslip preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./preview/preview.css" />
    <link rel="stylesheet" href="./preview/panel/panel.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/main.tsx"></script>
  </body>
</html>
