/** Base URL of the Terazi server. Expo inlines the variable when it bundles. */
export const API_URL = process.env.EXPO_PUBLIC_API_URL;

if (!API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL was not set when the app was bundled');
}
