const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// pdf-lib's tslib has an ES module wrapper that crashes under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  context.resolveRequest(context, name === 'tslib' ? 'tslib/tslib.es6.js' : name, platform);

// A module runs at its first use, so opening Jobs does not pay for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
