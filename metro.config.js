const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const tsx = require('tsx/cjs/api');

const defaultConfig = getDefaultConfig(__dirname);

module.exports = () => {
  // Validating SEMBLANTE_API_URL here makes a non-https value fail the build instead of the launch.
  const { httpsOrigin } = tsx.require('./src/services/api/httpsOrigin.ts', __filename);
  const apiOrigin = httpsOrigin(process.env.SEMBLANTE_API_URL);

  // Babel inlines both variables, and Metro's cache key does not include the environment.
  const cacheVersion = `${apiOrigin} ${process.env.SEMBLANTE_BUGSNAG_KEY}`;
  return mergeConfig(defaultConfig, { cacheVersion });
};
