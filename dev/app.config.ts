import appJson from "../app.json";

// The paths in app.json are relative to the repository, and this project's root is dev/.
const productionConfig: typeof appJson.expo = JSON.parse(
  JSON.stringify(appJson.expo).replaceAll('"./assets/', '"../assets/'),
);

export default {
  ...productionConfig,
  platforms: [...productionConfig.platforms, "web"],
  web: { favicon: productionConfig.icon },
  extra: { ...productionConfig.extra, supportEmail: "support@example.com" },
};
