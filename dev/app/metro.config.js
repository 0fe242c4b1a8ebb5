module.exports = require('../../apps/mobile/create-metro-config')(__dirname);
