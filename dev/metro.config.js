const { availableParallelism } = require("node:os");
const { join, resolve } = require("node:path");

const { escapeRegExp } = require("es-toolkit");
const { getDefaultConfig } = require("expo/metro-config");

const repositoryDirectory = resolve(__dirname, "..");
const OUTPUT_DIRECTORIES = ["build", ".data", ".cache", "test-results"];

const config = getDefaultConfig(__dirname);

config.watchFolders = [repositoryDirectory];
// The emulators share the machine with Metro.
config.maxWorkers = Math.max(2, Math.floor(availableParallelism() / 2));
config.resolver.assetExts.push("woff2");
config.resolver.blockList = [
  config.resolver.blockList,
  OUTPUT_DIRECTORIES.map(
    (name) =>
      new RegExp(`^${escapeRegExp(join(repositoryDirectory, name))}[\\\\/]`),
  ),
].flat();

module.exports = config;
