const { execFileSync } = require('node:child_process');
const { getDefaultConfig } = require('expo/metro-config');

// Here, so that every way of bundling finds the generated assets.
execFileSync(process.execPath, [require.resolve('../scripts/generateAssets.js')], {
  stdio: 'inherit',
});

const config = getDefaultConfig(__dirname);

// pdf-lib's tslib has an ES module wrapper that crashes under Metro.
config.resolver.resolveRequest = (context, name, platform) =>
  name === 'tslib'
    ? context.resolveRequest(
        { ...context, unstable_enablePackageExports: false },
        'tslib/tslib.es6.js',
        platform,
      )
    : context.resolveRequest(context, name, platform);

// A module runs at its first use, so opening Jobs does not pay for the other screens.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
