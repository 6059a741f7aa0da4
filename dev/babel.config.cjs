module.exports = require("@twomorrow/mobile/babel.config");
