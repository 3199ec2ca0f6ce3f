const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** Returns the Metro configuration for the entry point in `projectRoot`. */
function createMetroConfig(projectRoot) {
  // Expo's default configuration, plus the debug id that matches a crash report to its source map.
  const config = getSentryExpoConfig(projectRoot);
  config.watchFolders = [__dirname];
  // Babel inlines these variables, but Metro's cache key omits them.
  config.cacheVersion = JSON.stringify(
    Object.entries(process.env).filter(([name, value]) => name.startsWith('EXPO_PUBLIC_') && value),
  );

  const styledConfig = withNativeWind(config, {
    input: path.join(__dirname, 'src/global.css'),
    configPath: path.join(__dirname, 'tailwind.config.js'),
    inlineRem: 16,
    disableTypeScriptGeneration: true,
  });

  // NativeWind computes this path from the working directory but compares it with paths relative
  // to `projectRoot`. If they differ, the compiled styles are never registered on a phone.
  const { transformer } = styledConfig;
  transformer.cssInterop_outputDirectory = path.relative(
    projectRoot,
    transformer.cssInterop_outputDirectory,
  );
  return styledConfig;
}

module.exports = { createMetroConfig };
