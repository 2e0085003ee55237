module.exports = {
  presets: ['babel-preset-expo'],
  // Rewrites Paper imports to single modules, so release bundles hold only the components in use.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
