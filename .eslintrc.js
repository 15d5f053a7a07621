const TEST_FILES = ['*.test.ts', '*.test.tsx', '**/testing/**'];
const COLOR_PATTERN = '/^#[0-9a-f]{3,8}$|^(rgb|hsl)a?\\(/i';
const COLOR_MESSAGE = 'Take colours from src/theme.';

/** Builds the import rule for a layer that must not import `directories`. */
function restrictImports(directories) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      {
        paths: [
          {
            name: 'lucide-react-native',
            message:
              "Import 'lucide-react-native/icons/<name>'; the barrel adds 1.7 MB of bytecode.",
            allowTypeImports: true,
          },
        ],
        patterns: directories.map(directory => ({
          group: [`../**/${directory}`, `./**/${directory}`],
          message: `This layer must not import ${directory}/.`,
        })),
      },
    ],
  };
}

function defineLayer(files, forbiddenDirectories) {
  return {
    files,
    excludedFiles: TEST_FILES,
    rules: restrictImports(['dev', ...forbiddenDirectories]),
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/.local', '/backend/.venv', '/src/api/schema.ts', 'vendor'],
  rules: {
    'no-empty': 'error',
    // React Navigation and react-error-boundary take render props.
    'react/no-unstable-nested-components': ['error', { allowAsProps: true }],
    'no-void': ['error', { allowAsStatement: true }],
  },
  overrides: [
    {
      files: ['*.mjs', '*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['scripts/**'],
      env: { node: true },
    },
    {
      files: ['dev/jest/**', '**/testing/**'],
      env: { jest: true },
    },
    {
      files: ['backend/**/static/**'],
      env: { browser: true },
    },
    {
      files: ['*.test.ts', '*.test.tsx'],
      rules: {
        'jest/expect-expect': ['error', { assertFunctionNames: ['expect*'] }],
      },
    },
    {
      // Playwright's fixture signature is `({ ...fixtures }, use)`.
      files: ['e2e/**'],
      rules: {
        'react-hooks/rules-of-hooks': 'off',
        'jest/valid-expect': 'off',
        'no-empty-pattern': 'off',
      },
    },
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': [
          'error',
          'document',
          'window',
          'localStorage',
        ],
      },
    },
    {
      files: ['src/**'],
      excludedFiles: ['src/theme/**', ...TEST_FILES],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: `Literal[value=${COLOR_PATTERN}]`,
            message: COLOR_MESSAGE,
          },
          {
            selector: `TemplateElement[value.raw=${COLOR_PATTERN}]`,
            message: COLOR_MESSAGE,
          },
        ],
      },
    },
    // Imports point one way: screens -> features -> components and the rest.
    defineLayer(['index.js', 'src/**'], []),
    defineLayer(['src/features/**'], ['screens']),
    defineLayer(['src/components/**'], ['screens', 'features']),
    defineLayer(
      ['src/{api,config,gateways,storage,theme}/**'],
      ['screens', 'features', 'components'],
    ),
  ],
};
