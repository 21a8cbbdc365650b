const fs = require('node:fs');

const ICON_FONT_PATH = require.resolve('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');

/** Returns the preview's HTML, which loads the app from `scriptUrl`. */
function renderPage(scriptUrl) {
  const iconFont = fs.readFileSync(ICON_FONT_PATH, 'base64');
  return `<!doctype html>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Danji</title>
<link rel="icon" href="data:,">
<style>
  @font-face { font-family: Ionicons; src: url(data:font/ttf;base64,${iconFont}); }
  html, body, #root { height: 100%; margin: 0; overflow: hidden; word-break: keep-all; }
  #root { display: flex; }
  textarea { field-sizing: content; } /* A multiline input grows with its text on a device. */
  /* A covered screen keeps its size on a device. At zero size, a FlashList renders every row. */
  div[aria-hidden='true'][style*='display: none'] { display: flex !important; visibility: hidden; }
</style>
<div id="root"></div>
<script src="${scriptUrl}"></script>
`;
}

module.exports = { renderPage };
