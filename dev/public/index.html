<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, maximum-scale=1, viewport-fit=cover"
    />
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="/system-prompt.css" />
    <title>Vitrine</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        touch-action: none;
        user-select: none;
        -webkit-touch-callout: none;
      }
      * {
        scrollbar-width: none;
      }
      /* A phone's images cannot be dragged out or given a context menu. */
      img,
      video {
        pointer-events: none;
      }
      input,
      textarea {
        outline: none;
      }
      /*
       * gesture-handler 3.3 sets touch-action: none, which stops a list under a
       * detector from scrolling. react-native-web's class names end in 1rnoaur
       * for overflow-y: auto and in lltvgl for overflow-x: auto; an export
       * keeps only these hashes.
       */
      [class*='-1rnoaur'],
      [class*='-1rnoaur'] * {
        touch-action: pan-y !important;
      }
      [class*='-lltvgl'],
      [class*='-lltvgl'] * {
        touch-action: pan-x !important;
      }
      [class*='-1rnoaur'] [class*='-lltvgl'],
      [class*='-1rnoaur'] [class*='-lltvgl'] *,
      [class*='-lltvgl'] [class*='-1rnoaur'],
      [class*='-lltvgl'] [class*='-1rnoaur'] * {
        touch-action: pan-x pan-y !important;
      }
      /*
       * A covered screen keeps its layout on a phone. With display: none,
       * FlashList would measure every row as 0 and mount them all.
       */
      [aria-hidden='true'][style*='display: none'],
      [inert][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      body.desktop {
        display: grid;
        place-items: center;
        background: #cdd5d7;
      }
      body.desktop iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #0f1314;
        border-radius: 32px;
        box-shadow: 0 20px 60px rgb(0 0 0 / 25%);
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      // FlashList moves sticky headers with the native driver. A browser has
      // none, so react-native-web falls back to JavaScript, with a warning.
      const logWarning = console.warn;
      console.warn = (message, ...details) => {
        if (
          !String(message).startsWith(
            'Animated: `useNativeDriver` is not supported',
          )
        ) {
          logWarning(message, ...details);
        }
      };
    </script>
  </body>
</html>
