module.exports = (api) => {
  api.cache.using(() => process.env.NODE_ENV);
  return {
    // zustand's middleware reads import.meta, which blanks the browser build if left as it is.
    presets: [['babel-preset-expo', { unstable_transformImportMeta: true }]],
    env: { production: { plugins: ['react-native-paper/babel'] } },
  };
};
