module.exports = {
  presets: ['babel-preset-expo'],
  plugins: ['@lingui/babel-plugin-lingui-macro'],
  // Leaves Paper's unused components out of the bundle.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
