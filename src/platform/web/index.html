<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#0A0D12" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/web-icon-192.png" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        overscroll-behavior: none;
        background: #0a0d12;
      }
      #root {
        display: flex;
      }
      /* Without its own layer, Chromium cuts a hole into a canvas under an opaque view. */
      canvas {
        filter: opacity(1);
      }
      :lang(ko) {
        word-break: keep-all;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
