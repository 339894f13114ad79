const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.watchFolders = [path.dirname(__dirname)];

// obscenity's ES module entry throws under Metro. Its `exports` give phones the CommonJS entry, and
// the browser preview needs the same one.
config.resolver.resolveRequest = (context, moduleName, platform) => {
  const isESMImport = context.isESMImport && moduleName !== 'obscenity';
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
};

module.exports = config;
