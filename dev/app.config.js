const { join } = require("node:path");
const { getConfig } = require("expo/config");

// The release's config, with its image paths seen from this folder.
const { exp } = getConfig(join(__dirname, ".."), { isPublicConfig: true });
const release = JSON.parse(JSON.stringify(exp).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...release,
  name: "Ompad Dev",
  slug: "ompad-dev",
  scheme: "ompad-dev",
  platforms: [...release.platforms, "web"],
  ios: { ...release.ios, bundleIdentifier: `${release.ios.bundleIdentifier}.dev` },
  android: {
    ...release.android,
    package: `${release.android.package}.dev`,
    googleServicesFile: undefined,
  },
  web: { favicon: "../assets/splash.png" },
};
