<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: dark;
        background: #0f172a;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Fields show focus with their own border. */
      input:focus,
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <noscript>Gym Club Workout needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
