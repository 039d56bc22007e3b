// Each directory lists the directories above it, from which it may not import.
const FORBIDDEN_IMPORTS = {
  'src/screens': ['src/navigation'],
  'src/components': ['src/navigation', 'src/screens'],
  'src/api': ['src/navigation', 'src/screens', 'src/components'],
  'src/adapters': [
    'src/navigation',
    'src/screens',
    'src/components',
    'src/api',
  ],
  src: ['dev', '__tests__'],
};

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: ['server/', 'dist/', 'src/api/schema.ts'],
  settings: { 'import/ignore': ['node_modules'] },
  rules: {
    '@typescript-eslint/no-explicit-any': 'error',
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          ...Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({
            target,
            from,
          })),
          {
            target: 'src/components/ui',
            from: 'src/components',
            except: ['./ui'],
          },
        ],
      },
    ],
  },
  overrides: [
    { files: ['dev/**', 'e2e/**'], env: { browser: true, node: true } },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
    { files: ['*.js'], env: { es2022: true } },
  ],
};
