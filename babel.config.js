// A bundle has no `process.env` at run time, so Metro inlines these variables into index.js.
const inlinedVariables = {
  'process.env.SEMBLANTE_API_URL': process.env.SEMBLANTE_API_URL,
  'process.env.SEMBLANTE_BUGSNAG_KEY': process.env.SEMBLANTE_BUGSNAG_KEY ?? '',
};

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  const metroPlugins = isMetro ? [['transform-define', inlinedVariables]] : [];
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ...metroPlugins,
      // zod uses `export * as`, which the React Native preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      'react-native-worklets/plugin',
    ],
  };
};
