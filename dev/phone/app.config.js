const rootConfig = require('../../app.json');

// Expo resolves the relative paths in a configuration against its own project root.
module.exports = JSON.parse(JSON.stringify(rootConfig), (key, value) =>
  typeof value === 'string' && value.startsWith('./') ? `../../${value.slice(2)}` : value,
);
