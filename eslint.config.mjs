import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

/** Imports run one way: app and server use core, and dev, test and bench use all three. */
function mayNotImport(folder, packages) {
  const others = ['core', 'app', 'server', 'dev', 'test', 'bench'].filter(
    (name) => name !== folder,
  );
  const message = `${folder}/ must not depend on this.`;
  const patterns = [
    { regex: `^(\\.\\./)+(${others.join('|')})/`, message },
    { group: packages, message },
  ];
  return {
    files: [`${folder}/**`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

export default defineConfig(
  { ignores: ['dist', '**/.expo'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
    },
  },
  { files: ['app/**'], extends: [reactHooks.configs.flat.recommended] },
  mayNotImport('core', ['@pizza/*', 'node:*', 'react', 'react-native']),
  mayNotImport('app', ['@pizza/server/*', 'node:*']),
  mayNotImport('server', ['@pizza/app/*']),
);
