const { name, slug, version, scheme, platforms, orientation, userInterfaceStyle, web } =
  require('../app.json').expo;

module.exports = {
  name,
  slug,
  version,
  scheme,
  platforms,
  orientation,
  userInterfaceStyle,
  web: { ...web, favicon: `../${web.favicon}` },
};
