module.exports = {
  // zustand/middleware reads import.meta, which Metro leaves alone unless asked.
  presets: [["babel-preset-expo", { unstable_transformImportMeta: true }]],
};
