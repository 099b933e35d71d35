const { getDefaultConfig } = require('expo/metro-config');

// Metro's cache is shared by every project on a machine, and Expo writes the map page's full path into it. Without
// this, a second checkout would bundle the first one's map, or fail where that has gone.
module.exports = { ...getDefaultConfig(__dirname), cacheVersion: __dirname };
