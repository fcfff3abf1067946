<!doctype html>
<html lang="%LANG_ISO_CODE%">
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
      #root {
        display: flex;
      }
      /* The splash, which is right in either theme. */
      body {
        overflow: hidden;
        background: #d41a22 url("/splash.svg") center / 120px no-repeat;
      }

      /* Charts are drawn to the column's width, which a scrollbar would narrow. */
      @media (max-width: 580px) {
        * {
          scrollbar-width: none;
        }
      }

      /* The keyboard's focus: a ring in two colours, drawn over whatever the control holds. */
      #root :focus {
        outline: none;
      }
      #root [tabindex="0"]:focus-visible::after {
        content: "";
        position: absolute;
        inset: 0;
        z-index: 1;
        border: 3px solid var(--ink);
        border-radius: inherit;
        outline: 2px solid var(--card);
        outline-offset: -5px;
        pointer-events: none;
      }
    </style>
  </head>
  <body>
    <noscript>Pennant needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
