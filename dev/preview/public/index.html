<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mileflare preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }

      #root {
        display: flex;
      }

      #root:empty::before {
        content: 'Bundling the preview. The first load takes a minute or two.';
        margin: auto;
        font:
          15px system-ui,
          sans-serif;
        animation: appear 200ms 2s backwards;
      }

      @keyframes appear {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
