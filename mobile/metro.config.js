const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { withSentryConfig } = require('@sentry/react-native/metro');

const config = mergeConfig(getDefaultConfig(__dirname), {
  // npm hoists dependencies to the workspace root, and @ovoo/core is read as source.
  watchFolders: ['node_modules', 'core'].map(name => path.resolve(__dirname, '..', name)),
});

// Adds the debug id that links a crash report to its source map.
module.exports = withSentryConfig(config, { includeWebReplay: false, includeWebFeedback: false });
