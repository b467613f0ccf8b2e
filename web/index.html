<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="referrer" content="no-referrer" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript>Chairnote needs JavaScript, because it measures your scan on this device.</noscript>
    <div id="root"></div>
  </body>
</html>
