<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sycee</title>
    <link rel="icon" href="data:," />
    <script>
      if (innerWidth < 700) location.replace('/app.html');
    </script>
  </head>
  <body>
    <main id="desk"></main>
    <script type="module" src="./panel/desk-entry.tsx"></script>
  </body>
</html>
