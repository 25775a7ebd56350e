const HTTPS_URL_PATTERN = /^https:\/\/[^\s/?#]+[^\s?#]*$/;

function requireSetting(name, value) {
  if (!value) {
    throw new Error(`${name} must be set when the app is bundled`);
  }
  return value;
}

function requireHttpsUrl(name, value) {
  if (!HTTPS_URL_PATTERN.test(requireSetting(name, value))) {
    throw new Error(`${name} must be an https:// URL without a query, received "${value}"`);
  }
  return value;
}

/**
 * Reads the release settings. The bundler inlines each `process.env.EXPO_PUBLIC_*` expression, and
 * metro.config.cjs calls this function too, so that an invalid setting fails the build.
 */
export function readAppConfig() {
  const apiUrl = requireHttpsUrl('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL);
  return {
    apiUrl: apiUrl.replace(/\/$/, ''),
    supportEmail: requireSetting(
      'EXPO_PUBLIC_SUPPORT_EMAIL',
      process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    ),
    appStoreId: process.env.EXPO_PUBLIC_APP_STORE_ID,
    oidc: {
      issuer: requireHttpsUrl('EXPO_PUBLIC_OIDC_ISSUER', process.env.EXPO_PUBLIC_OIDC_ISSUER),
      clientId: requireSetting(
        'EXPO_PUBLIC_OIDC_CLIENT_ID',
        process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
      ),
    },
  };
}
