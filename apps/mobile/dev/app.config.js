module.exports = require("../createAppConfig").createAppConfig("../assets");
