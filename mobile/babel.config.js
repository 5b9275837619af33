module.exports = (api) => {
  const apiBaseUrl = api.cache.using(() => process.env.API_BASE_URL);
  if (api.env() === 'production' && !(URL.canParse(apiBaseUrl) && apiBaseUrl.startsWith('https://'))) {
    throw new Error(`API_BASE_URL must be an https URL in a release build, received "${apiBaseUrl}"`);
  }

  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'module:react-native-dotenv',
        {
          moduleName: 'react-native-dotenv',
          allowlist: ['API_BASE_URL'],
          allowUndefined: false,
          quiet: true,
        },
      ],
    ],
  };
};
