module.exports = function getBabelConfig(api) {
  api.cache(true);
  return {
    presets: ["babel-preset-expo"],
    // The plugin leaves the Paper components that the app does not import out of the bundle.
    env: { production: { plugins: ["react-native-paper/babel"] } },
  };
};
