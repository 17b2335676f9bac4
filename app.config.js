const { ios: usageDescriptions } = require('./src/i18n/native/en.json');

// Passkeys belong to the server's domain.
function getAssociatedDomains(apiUrl) {
  return apiUrl ? [`webcredentials:${new URL(apiUrl).hostname}`] : undefined;
}

// Adds the default permission texts, and what depends on the server's address, to app.json.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  const isRelease = process.env.NODE_ENV === 'production';
  if (isRelease && apiUrl && new URL(apiUrl).protocol !== 'https:') {
    throw new Error(
      `A release requires HTTPS, but EXPO_PUBLIC_API_URL=${apiUrl}`,
    );
  }

  return {
    ...config,
    ios: {
      ...config.ios,
      associatedDomains: getAssociatedDomains(apiUrl),
      infoPlist: { ...config.ios.infoPlist, ...usageDescriptions },
    },
  };
};
