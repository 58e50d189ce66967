<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Nidelo</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="app.css" />
    <link rel="stylesheet" href="panel.css" />
    <script defer src="/dev/index.bundle?platform=web&dev=true"></script>
  </head>
  <body>
    <div id="root"></div>
    <div id="splash"></div>
  </body>
</html>
