<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Tendling preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/tailwind.css" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <div id="app">
      <p id="status" role="status">
        Building Tendling. The first build takes about a minute…
      </p>
    </div>
    <div id="panel"></div>
    <script
      src="%BUNDLE_PATH%"
      defer
      onerror="
        document.getElementById('status').textContent =
          'The build failed. Fix the error shown in the terminal, then reload.'
      "
    ></script>
  </body>
</html>
