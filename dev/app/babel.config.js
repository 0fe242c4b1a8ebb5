module.exports = require('@qamariya/mobile/babel.config');
