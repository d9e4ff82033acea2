require('tsx/cjs');

const { default: productionConfig } = require('../app.config.ts');

module.exports = {
  ...productionConfig,
  platforms: [...productionConfig.platforms, 'web'],
  web: { output: 'single', favicon: productionConfig.icon },
  extra: {
    ...productionConfig.extra,
    // Without API_URL, the dev entry looks for the server on the machine that runs Expo.
    apiUrl: process.env.API_URL,
  },
};
