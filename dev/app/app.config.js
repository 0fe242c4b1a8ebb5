module.exports = require('../../apps/mobile/app.config');
