module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: { '@': './src' }, cwd: 'packagejson' }],
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    'react-native-worklets/plugin',
  ],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    // Metro resolves `import()` itself, and Jest does not.
    test: { plugins: ['@babel/plugin-transform-dynamic-import'] },
  },
};
