<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <link rel="icon" href="data:," />
    <title>Standpipe preview</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* A phone draws no focus ring. A focused field has its own border. */
      input,
      [role="alertdialog"] {
        outline: none;
      }
    </style>
    <script>
      // A browser scrolls even a clipped container to a focused field, such as one in an opening sheet. A phone does not.
      document.addEventListener(
        "scroll",
        ({ target }) => {
          if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") target.scrollTop = 0;
        },
        { capture: true },
      );
    </script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
