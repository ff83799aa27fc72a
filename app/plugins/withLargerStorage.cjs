const { withGradleProperties } = require('expo/config-plugins');

const PROPERTY = 'AsyncStorage_db_size_in_MB';

// Android caps AsyncStorage at 6 MB, which a large job cache outgrows.
module.exports = (config, { megabytes }) =>
  withGradleProperties(config, (gradle) => {
    gradle.modResults = [
      ...gradle.modResults.filter((entry) => entry.key !== PROPERTY),
      { type: 'property', key: PROPERTY, value: String(megabytes) },
    ];
    return gradle;
  });
