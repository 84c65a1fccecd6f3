module.exports = (api) => {
  api.cache(true);
  return {
    presets: [['babel-preset-expo', { jsxImportSource: 'nativewind' }], 'nativewind/babel'],
    // Jest loads modules as CommonJS, where import() is unavailable.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
