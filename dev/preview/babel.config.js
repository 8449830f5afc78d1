module.exports = require('@courier/mobile/babel.config.js');
