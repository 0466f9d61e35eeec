// Loads the entry that Metro bundles. In the CommonJS build, which Jest would resolve,
// the worklets plugin misses a gesture callback and the library logs an error.
module.exports = require("react-native-gesture-handler/src/components/ReanimatedSwipeable");
