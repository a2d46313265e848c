const { resolve } = require("node:path");

const { getConfig } = require("expo/config");

const { exp: appConfig } = getConfig(resolve(__dirname, ".."), {
  skipPlugins: true,
});

// The development build is compiled from the root project, so the dev server needs no plugins or native assets.
module.exports = {
  name: appConfig.name,
  slug: appConfig.slug,
  scheme: appConfig.scheme,
  version: appConfig.version,
  userInterfaceStyle: appConfig.userInterfaceStyle,
  extra: appConfig.extra,
  web: { favicon: `../${appConfig.icon}` },
};
