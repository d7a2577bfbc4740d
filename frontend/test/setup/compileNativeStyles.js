const { cssToReactNativeRuntimeOptions } = require('nativewind/dist/metro/common');
const { execFileSync } = require('node:child_process');
const { writeFileSync } = require('node:fs');
const path = require('node:path');
const { cssToReactNativeRuntime } = require('react-native-css-interop/dist/css-to-rn');

const { input, configPath, inlineRem } = require('../../nativewind.config');

/** Compiles the styles as Metro does for a device, into the file that `nativeStyles.ts` loads. */
module.exports = function compileNativeStyles(_globalConfig, { cacheDirectory, id }) {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', input, '--config', configPath],
    { env: { ...process.env, NATIVEWIND_OS: 'ios' }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css, { ...cssToReactNativeRuntimeOptions, inlineRem });
  process.env.NATIVE_STYLES_PATH = path.join(cacheDirectory, `native-styles-${id}.json`);
  writeFileSync(process.env.NATIVE_STYLES_PATH, JSON.stringify(styles));
};
