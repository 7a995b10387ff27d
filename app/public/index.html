<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <meta
      name="description"
      content="The cheapest pizza near you in Fairfax County, with each price's source and age."
    />
    <meta name="theme-color" content="#BE2F19" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#4A1810" media="(prefers-color-scheme: dark)" />
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="apple-touch-icon" href="/icon-192.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      html {
        color-scheme: light dark;
        background: light-dark(#f8f1e7, #17120f);
      }
      body {
        overflow: hidden;
        /* The header's band, until the app has drawn its own. */
        box-shadow: inset 0 calc(48px + env(safe-area-inset-top)) light-dark(#be2f19, #4a1810);
      }
      #root {
        display: flex;
      }
      /* A screen takes the focus only to pass it on. */
      [role='main'] {
        outline: none;
      }
      /* Drawn inside, where a panel's edge cannot clip it, and in two tones, to show on any colour. */
      :focus-visible:not([role='main']) {
        outline: 2px solid light-dark(#2a1f1a, #f6eee4) !important;
        outline-offset: -2px;
        box-shadow: inset 0 0 0 4px light-dark(#fffdf9, #17120f);
      }
    </style>
  </head>
  <body>
    <noscript>Fairfax Pizza Prices needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
