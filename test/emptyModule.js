// Replaces stylesheets in Jest, where NativeWind does not compile `className`.
module.exports = {};
