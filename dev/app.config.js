const path = require("node:path");

const { getConfig } = require("expo/config");

// This project only serves JavaScript. Native settings, and their asset paths, belong to the root.
const { exp } = getConfig(path.resolve(__dirname, ".."), { skipPlugins: true });

module.exports = {
  name: exp.name,
  slug: exp.slug,
  scheme: exp.scheme,
  version: exp.version,
  platforms: exp.platforms,
  orientation: exp.orientation,
  userInterfaceStyle: exp.userInterfaceStyle,
};
