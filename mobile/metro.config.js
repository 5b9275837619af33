const { existsSync } = require('node:fs');
const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

// Metro's workers inherit process.env, from which babel.config.js validates and inlines API_BASE_URL.
const envFilePath = path.join(__dirname, '.env');
if (existsSync(envFilePath)) process.loadEnvFile(envFilePath);
process.env.API_BASE_URL ||= 'http://localhost:3000';

// The option replaces Metro's default list, so the first line repeats it. Inlining @reduxjs/toolkit
// resolves one of RTK Query's imports to the CommonJS build, which bundles the library twice.
const NON_INLINED_REQUIRES = [
  ...['react', 'react/jsx-dev-runtime', 'react/jsx-runtime', 'react-compiler-runtime', 'react-native'],
  '@reduxjs/toolkit',
];

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // The workspace root contains the contract package and the hoisted dependencies.
  watchFolders: [path.dirname(__dirname)],
  // Cached transforms contain the inlined value.
  cacheVersion: process.env.API_BASE_URL,
  transformer: {
    getTransformOptions: async () => ({
      transform: { inlineRequires: true, nonInlinedRequires: NON_INLINED_REQUIRES },
    }),
  },
});
