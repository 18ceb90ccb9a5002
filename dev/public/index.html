<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Bandi</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
      }

      /* These rules make the browser draw text and fields as a phone does. */
      * {
        font-synthesis: none;
        scrollbar-width: none;
        word-break: keep-all;
      }
      @font-face {
        font-family: Figtree_600SemiBold;
        src: local("Noto Sans CJK KR Bold"), local("AppleSDGothicNeo-SemiBold");
        unicode-range: U+AC00-D7A3;
      }
      input,
      textarea {
        outline: none;
      }
      textarea {
        field-sizing: content;
      }
      /* A covered screen keeps its size, as on a phone. At size 0, a list would mount every item. */
      #root [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        content-visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
