const rootConfig = require('../metro.config.cjs')

module.exports = {
  ...rootConfig,
  projectRoot: __dirname,
  watchFolders: [rootConfig.projectRoot],
  // expo-sqlite loads a WebAssembly build of SQLite in the browser.
  resolver: { ...rootConfig.resolver, assetExts: [...rootConfig.resolver.assetExts, 'wasm'] },
}
