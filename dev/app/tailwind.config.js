module.exports = require('@qamariya/mobile/tailwind.config');
