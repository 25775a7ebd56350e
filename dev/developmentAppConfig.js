export const DEVELOPMENT_APP_CONFIG = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? 'http://127.0.0.1:3000',
  supportEmail: 'support@wiama.example',
};
