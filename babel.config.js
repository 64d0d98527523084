module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone. The worklets plugin must be last.
  plugins: ['@babel/plugin-transform-export-namespace-from', 'react-native-worklets/plugin'],
  // Metro handles `import()` itself. Jest needs it compiled to `require`.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
