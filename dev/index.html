<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Macule</title>
    <link rel="icon" href="data:," />
    <% for (const font of ["Lexend-Bold", "Lexend-SemiBold", "SourceSans3-Bold",
    "SourceSans3-Regular"]) { %>
    <link
      rel="preload"
      as="font"
      crossorigin
      href="<%= require(`../assets/fonts/${font}.ttf`) %>"
    />
    <!-- prettier-ignore -->
    <style>@font-face { font-family: "<%= font %>"; src: url("<%= require(`../assets/fonts/${font}.ttf`) %>"); }</style>
    <% } %>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
      }
      #screen {
        position: relative;
        height: 100%;
        overflow: clip;
        background: #ecfeff;
      }
      #app {
        display: flex;
        height: 100%;
      }
      /* On a phone a covered screen keeps its layout, and so its lists keep their place. */
      #app [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
      #panel {
        display: none;
      }
      /* Larger than any phone: show the frame and the device panel. */
      @media (min-width: 940px) and (min-height: 500px) {
        body {
          display: flex;
          flex-wrap: wrap;
          align-items: center;
          justify-content: center;
          gap: 24px;
          background: #dfe7ea;
        }
        #screen {
          width: 844px;
          height: 390px;
          border: 14px solid #11181c;
          border-radius: 30px;
        }
        #panel {
          display: block;
          width: 340px;
        }
      }
    </style>
  </head>
  <body>
    <main id="screen">
      <div id="app"></div>
      <div id="system"></div>
    </main>
    <aside id="panel" aria-label="Device panel"></aside>
  </body>
</html>
