const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The production bundle fails to build if it imports anything from dev/ or test/.
const rootPattern = __dirname.replace(/\W/g, '\\$&');
const standInPaths = new RegExp(`^${rootPattern}[\\\\/](dev|test)[\\\\/]`);
config.resolver.blockList = [...config.resolver.blockList, standInPaths];

module.exports = config;
