const reactNativeConfig = require('@react-native/eslint-config/flat');
const { createTypeScriptImportResolver } = require('eslint-import-resolver-typescript');
const { importX } = require('eslint-plugin-import-x');

/** The directories of src/. Each imports only from the rows below its own. */
const LAYERS = [
    ['native'],
    ['navigation'],
    ['screens'],
    ['components'],
    ['hooks'],
    ['context'],
    ['store'],
    ['api', 'storage'],
    ['services'],
    ['types'],
    ['domain'],
    ['theme', 'constants', 'assets'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
    target: directories.map(directory => `./src/${directory}`),
    from: LAYERS.slice(0, index + 1)
        .flat()
        .map(directory => `./src/${directory}`),
}));

module.exports = [
    { ignores: ['android/', 'build/', 'coverage/', 'ios/', 'server/', 'vendor/', 'src/api/schema.d.ts'] },
    ...reactNativeConfig,
    {
        plugins: { 'import-x': importX },
        settings: {
            'import-x/extensions': ['.js', '.ts', '.tsx'],
            'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
            'import-x/resolver-next': [createTypeScriptImportResolver()],
        },
        rules: {
            'import-x/no-cycle': ['error', { ignoreExternal: true }],
            'import-x/no-duplicates': 'error',
            'import-x/no-restricted-paths': [
                'error',
                {
                    zones: [
                        ...layerZones,
                        { target: ['./src', './App.tsx', './index.js'], from: ['./dev', './test', './e2e'] },
                        { target: './App.tsx', from: './src/native' },
                    ],
                },
            ],
            'import-x/order': ['error', { alphabetize: { order: 'asc', caseInsensitive: true } }],
        },
    },
    {
        files: ['**/*.{ts,tsx}'],
        ignores: ['test/**', 'e2e/**'],
        rules: {
            '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
            '@typescript-eslint/no-explicit-any': 'error',
        },
    },
    {
        files: ['src/domain/**'],
        rules: { 'no-restricted-imports': ['error', 'react', 'react-native'] },
    },
    {
        files: ['test/**/*.test.{ts,tsx}'],
        rules: { 'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }] },
    },
];
