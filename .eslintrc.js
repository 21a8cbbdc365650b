const DEV = { group: ['**/dev/**'], message: 'Production code must not import dev/.' };
const FEATURES = { group: ['**/features/**'], message: 'Shared layers must not import features.' };
const APP_LAYERS = {
  group: ['react', 'react-native*', '@react-native*/**', '**/components/**', '**/store/**'],
  message: 'src/domain is shared with web/ and must stay free of React and React Native.',
};
const DEVICE_LIBRARIES = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/*',
    'react-native-config',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-linear-gradient',
    'react-native-notify-kit',
    '**/services/native/**',
  ],
  message: 'Reach the device through useServices().',
};

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'server/', 'src/api/generated.ts'],
  rules: { 'react/react-in-jsx-scope': 'off' },
  overrides: [
    { files: ['App.tsx', 'src/**'], rules: restrictImports(DEV, DEVICE_LIBRARIES) },
    { files: ['index.js', 'web/**'], rules: restrictImports(DEV) },
    {
      files: ['src/{api,components,hooks,i18n,store,theme}/**'],
      rules: restrictImports(DEV, DEVICE_LIBRARIES, FEATURES),
    },
    { files: ['src/services/**'], rules: restrictImports(DEV, FEATURES) },
    { files: ['src/domain/**'], rules: restrictImports(DEV, FEATURES, APP_LAYERS) },
    {
      files: ['App.tsx', 'src/**'],
      excludedFiles: ['src/theme/**', '*.test.ts', '*.test.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\(|hsla?\\()/i]',
            message: 'Take colours from src/theme.',
          },
        ],
      },
    },
    {
      // A string outside <Text> throws on a device, but renders in the browser preview.
      files: ['App.tsx', 'src/**'],
      rules: { 'react-native/no-raw-text': 'error' },
    },
    { files: ['src/testing/**'], env: { jest: true } },
    { files: ['web/**', 'dev/preview/**', 'e2e/**'], env: { browser: true } },
    { files: ['dev/**', 'e2e/**', 'scripts/**'], env: { node: true } },
  ],
};
