module.exports = require('@courier/mobile/lingui.config.js');
