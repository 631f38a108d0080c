const { existsSync } = require('node:fs');
const { delimiter, join } = require('node:path');

/** CHROMIUM_PATH, or a Chromium on the PATH. Undefined leaves Playwright to use its own. */
function chromiumPath() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = ['chromium', 'chromium-browser', 'google-chrome'].flatMap((name) =>
    folders.map((folder) => join(folder, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find((path) => existsSync(path));
}

module.exports = { chromiumPath };
