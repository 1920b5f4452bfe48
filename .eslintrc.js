const SHARED_LAYERS = ['constants', 'localization', 'domain'];
const DATA_LAYERS = ['commands', 'queries', 'db', ...SHARED_LAYERS];

// For each directory of src/, the other directories that it may import.
const ALLOWED_IMPORTS = {
  stacks: ['screens', 'components', 'hooks', 'context', ...DATA_LAYERS],
  screens: ['components', 'hooks', 'context', ...DATA_LAYERS],
  components: ['hooks', 'context', ...DATA_LAYERS],
  hooks: ['context', ...DATA_LAYERS],
  context: ['hooks', ...DATA_LAYERS],
  commands: ['queries', 'db', ...SHARED_LAYERS],
  queries: ['db', ...SHARED_LAYERS],
  db: SHARED_LAYERS,
  // The iOS time picker renders in the shared dialog.
  services: ['components', ...SHARED_LAYERS],
  constants: SHARED_LAYERS,
  localization: SHARED_LAYERS,
  domain: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

const DEVELOPMENT_IMPORTS = {
  group: ['./dev', './test', '**/../dev', '**/../test'],
  message: 'Release code must not import dev/ or test/.',
};
const ADAPTER_IMPORTS = {
  group: ['**/src/services'],
  message: 'Only entry points and adapter tests import src/services/.',
};
const REACT_IMPORTS = {
  group: ['react', 'react-*', '@react-*', 'nativewind'],
  message: 'src/domain/ must not import React or React Native.',
};

const restrictImports = (...patterns) => ({
  'no-restricted-imports': ['error', { patterns }],
});

const createLayerOverride = layer => {
  const patterns = LAYERS.filter(
    target => target !== layer && !ALLOWED_IMPORTS[layer].includes(target),
  ).map(target => ({
    group: [`**/../${target}`],
    message: `src/${layer}/ must not import src/${target}/.`,
  }));
  if (layer === 'domain') {
    patterns.push(REACT_IMPORTS);
  }
  return {
    files: [`src/${layer}/**`],
    rules: restrictImports(DEVELOPMENT_IMPORTS, ...patterns),
  };
};

module.exports = {
  root: true,
  extends: '@react-native',
  env: { es2022: true },
  rules: {
    'no-undef': 'error',
    'no-unused-vars': [
      'error',
      { argsIgnorePattern: '^_', ignoreRestSiblings: true },
    ],
    'react/react-in-jsx-scope': 'off',
  },
  overrides: [
    { files: ['./index.js'], rules: restrictImports(DEVELOPMENT_IMPORTS) },
    {
      files: ['src/*.{js,jsx}'],
      rules: restrictImports(DEVELOPMENT_IMPORTS, {
        ...ADAPTER_IMPORTS,
        group: ['./services'],
      }),
    },
    ...LAYERS.map(createLayerOverride),
    {
      files: ['bench/**', 'dev/**', 'test/**'],
      excludedFiles: ['dev/index.js', 'test/services/**'],
      rules: restrictImports(ADAPTER_IMPORTS),
    },
    { files: ['bench/**', 'scripts/**', 'test/**'], env: { node: true } },
    { files: ['test/**'], env: { jest: true } },
    { files: ['dev/preview/**', 'test/e2e/**'], env: { browser: true } },
  ],
};
