module.exports = require('../device/babel.config');
