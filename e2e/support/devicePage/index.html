<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <link rel="icon" href="data:," />
    <title>The device alone</title>
  </head>
  <body>
    <script type="module" src="./main.js"></script>
  </body>
</html>
