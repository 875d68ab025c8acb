const { join } = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
const root = join(__dirname, "..");
config.watchFolders = [root];
// Builds swap whole folders there while the app runs, which crashes Metro's file watcher.
const buildFolder = join(root, "build").replace(/\W/g, "\\$&");
config.resolver.blockList = [config.resolver.blockList, new RegExp(`^${buildFolder}`)].flat();

module.exports = config;
