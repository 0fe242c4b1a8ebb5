module.exports = require('@qamariya/mobile/app.config');
