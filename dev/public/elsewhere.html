<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="color-scheme" content="light dark" />
    <title>Open in another tab</title>
  </head>
  <body style="margin-top: 40vh; text-align: center; font: 18px system-ui">
    <p>The app is now open in another tab. <a href="/">Use it here</a></p>
  </body>
</html>
