function requireSetting(name, value) {
  if (!value) {
    throw new Error(`${name} must be set when the app is bundled`);
  }
  return value;
}

/** Reads the release settings. The bundler inlines each `process.env.EXPO_PUBLIC_*` expression. */
export function readAppConfig() {
  return {
    apiUrl: requireSetting('EXPO_PUBLIC_API_URL', process.env.EXPO_PUBLIC_API_URL),
    supportEmail: requireSetting(
      'EXPO_PUBLIC_SUPPORT_EMAIL',
      process.env.EXPO_PUBLIC_SUPPORT_EMAIL,
    ),
    oidc: {
      issuer: requireSetting('EXPO_PUBLIC_OIDC_ISSUER', process.env.EXPO_PUBLIC_OIDC_ISSUER),
      clientId: requireSetting(
        'EXPO_PUBLIC_OIDC_CLIENT_ID',
        process.env.EXPO_PUBLIC_OIDC_CLIENT_ID,
      ),
    },
  };
}
