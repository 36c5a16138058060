module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the Paper components that the app does not use, and their icon font.
  env: { production: { plugins: ['react-native-paper/babel'] } },
};
