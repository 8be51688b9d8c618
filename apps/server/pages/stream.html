<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Live video</title>
    <link rel="stylesheet" href="/pages/stream.css" />
    <script defer src="/pages/stream.js"></script>
  </head>
  <body>
    <video id="remote" autoplay muted playsinline></video>
    <video id="own" autoplay muted playsinline hidden></video>
  </body>
</html>
