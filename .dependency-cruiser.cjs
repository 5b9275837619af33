const { readdirSync } = require('node:fs');

const TEST_PATH = '\\.test\\.tsx?$|^(server|mobile)/tests/|^e2e/';
const FEATURE_PATH = '^mobile/src/\\d\\d-';
const NATIVE_ONLY_PACKAGES = [
  '@react-native-async-storage/',
  '@react-native-community/',
  'react-native-(background-fetch|gesture-handler|image-picker|keychain|modal-datetime-picker|nitro|notify-kit|vision-camera|webview)',
].map((pattern) => `node_modules/${pattern}`);

const featureNames = readdirSync(`${__dirname}/mobile/src`)
  .filter((name) => /^\d\d-/.test(name))
  .sort();

function forbidImports(name, from, to) {
  return { name, severity: 'error', from, to };
}

module.exports = {
  forbidden: [
    forbidImports('no-cycles', {}, { circular: true }),
    forbidImports('contract-is-independent', { path: '^contract/' }, { path: '^(server|mobile|dev)/' }),
    forbidImports('server-not-to-mobile', { path: '^server/' }, { path: '^mobile/' }),
    forbidImports('mobile-not-to-server', { path: '^mobile/' }, { path: '^server/' }),
    forbidImports(
      'product-not-to-dev',
      { path: '^(server|mobile)/', pathNot: TEST_PATH },
      { path: '^(dev|bench)/' },
    ),
    forbidImports('source-not-to-tests', { pathNot: TEST_PATH }, { path: TEST_PATH }),
    forbidImports(
      'native-modules-only-in-adapters',
      { path: '^mobile/src/', pathNot: '^mobile/src/native/' },
      { path: ['^mobile/src/native/', ...NATIVE_ONLY_PACKAGES] },
    ),
    forbidImports(
      'axios-only-in-api-client',
      { path: '^mobile/src/', pathNot: 'store/api-client' },
      { path: 'node_modules/axios/' },
    ),
    forbidImports(
      'shared-code-not-to-features',
      { path: '^mobile/src/(native|services|store|types|utilities|widgets)/' },
      { path: [FEATURE_PATH, '^mobile/src/navigation/'] },
    ),
    ...featureNames.map((name, index) =>
      forbidImports(
        `${name}-only-to-lower-features`,
        { path: `^mobile/src/${name}/` },
        {
          path: [...featureNames.slice(index + 1), 'navigation'].map(
            (higherName) => `^mobile/src/${higherName}/`,
          ),
        },
      ),
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^[^/]+/(dist|\\.cache|android|ios)/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
