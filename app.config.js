// Adds what depends on the server's address to app.json.
module.exports = ({ config }) => {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!apiUrl) {
    return config;
  }

  const { protocol, hostname } = new URL(apiUrl);
  if (process.env.NODE_ENV === 'production' && protocol !== 'https:') {
    throw new Error(
      `A release requires HTTPS, but EXPO_PUBLIC_API_URL=${apiUrl}`,
    );
  }
  return {
    ...config,
    // Passkeys belong to the server's domain.
    ios: { ...config.ios, associatedDomains: [`webcredentials:${hostname}`] },
  };
};
