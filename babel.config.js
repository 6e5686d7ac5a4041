module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`.
    '@babel/plugin-transform-export-namespace-from',
    // @formatjs/intl-pluralrules uses static class blocks.
    '@babel/plugin-transform-class-static-block',
  ],
  // Bundles only the Paper components that the app imports.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
