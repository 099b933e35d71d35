module.exports = {
  presets: ['babel-preset-expo'],
  // Metro handles import() by itself, and Jest does not.
  env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
};
