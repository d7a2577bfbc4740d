import { readFileSync } from 'node:fs';

// Babel inlines the app's migrations as text. Playwright does not use the app's Babel config.
require.extensions['.sql'] = (module, filePath) => {
  module.exports = readFileSync(filePath, 'utf8');
};
