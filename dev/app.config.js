const { expo: appConfig } = require('../mobile/app.json');

/** Paths in app.json are relative to mobile/. */
function rebasePaths(config) {
  return JSON.parse(JSON.stringify(config), (_key, value) =>
    typeof value === 'string' ? value.replace(/^\.\//, '../mobile/') : value
  );
}

const config = rebasePaths(appConfig);

// Its own application ids let a development build sit beside the store build on one phone.
module.exports = {
  ...config,
  name: 'SideOn Dev',
  slug: 'sideon-dev',
  platforms: [...config.platforms, 'web'],
  ios: { ...config.ios, bundleIdentifier: `${config.ios.bundleIdentifier}.dev` },
  android: { ...config.android, package: `${config.android.package}.dev` },
  web: { backgroundColor: config.backgroundColor },
};
