const { cpSync } = require('node:fs');
const path = require('node:path');

// Expo reads the HTML template only from a public directory inside the project root.
cpSync(path.join(__dirname, '../../apps/mobile/public'), path.join(__dirname, 'public'), {
  recursive: true,
});

const config = require('@qamariya/mobile/create-metro-config')(__dirname);

// On two cores, the default is a single worker.
module.exports = { ...config, maxWorkers: Math.max(config.maxWorkers, 2) };
