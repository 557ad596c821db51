<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Dreamwick</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        background: #0b0b0c;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }

      /* The rules below make the browser's controls look and behave as they do on a phone. */
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      input::-webkit-calendar-picker-indicator {
        display: none;
      }
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:first-child {
        height: 100%;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-child(2) {
        width: 27px !important;
        height: 27px !important;
        margin-left: 2px !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-child(2) {
        margin-left: -29px !important;
        background: white !important;
      }
      input[role='switch'] {
        top: -10px;
        height: 51px;
      }

      /* Inside the drawn phone, give the safe-area probe the insets of an iPhone. */
      body:has(#phone-frame) > div[style*='safe-area-inset'] {
        padding: 50px 0 26px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
