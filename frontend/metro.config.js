const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default configuration, plus the debug id that ties a crash report to its source map.
// Sentry's session replay for browsers cannot run on a phone, so it is left out.
module.exports = getSentryExpoConfig(__dirname, { includeWebReplay: false });
