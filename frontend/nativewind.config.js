const path = require('node:path');

/** Options for `withNativeWind`, shared by the native and preview Metro configs. */
module.exports = {
  input: path.join(__dirname, 'src/global.css'),
  configPath: path.join(__dirname, 'tailwind.config.js'),
  // The native default is 14, which would make every size 12.5% smaller than its class name says.
  inlineRem: 16,
  disableTypeScriptGeneration: true,
};
