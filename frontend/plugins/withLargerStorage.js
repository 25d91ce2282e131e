const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android caps AsyncStorage at 6 MB in all, which a few years of records would fill. */
module.exports = function withLargerStorage(config, { megabytes }) {
  return withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((line) => line.key !== KEY),
      { type: 'property', key: KEY, value: String(megabytes) },
    ];
    return gradle;
  });
};
