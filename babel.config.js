const { SETTING_NAMES } = require('./scripts/phone/buildSettings');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // metro.config.js loads `.env`; its workers inherit the variables.
    ['transform-inline-environment-variables', { include: SETTING_NAMES }],
    // The worklets plugin must be last.
    'react-native-worklets/plugin',
  ],
};
