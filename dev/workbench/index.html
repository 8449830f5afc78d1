<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Workbench · Courier Delivery Operations</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/workbench/workbench.css" />
    <script type="module" src="/workbench/main.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
