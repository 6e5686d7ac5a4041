<!doctype html>
<html>
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no, viewport-fit=cover"
    />
    <title>Electromagnetism Lab</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overscroll-behavior: none;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        overflow: hidden;
        background: #7f8497;
        /* SVG text inherits this; it is react-native-web's system font stack. */
        font-family: -apple-system, BlinkMacSystemFont, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
      }
      * {
        scrollbar-width: none;
      }
      #root {
        display: flex;
        width: 100%;
        height: 100%;
        overflow: hidden;
      }
      @media (min-width: 700px) and (min-height: 600px) and (pointer: fine) {
        #root {
          width: 390px;
          height: min(844px, 100% - 32px);
          border-radius: 28px;
          box-shadow: 0 24px 64px #0005;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="preview.js"></script>
  </body>
</html>
