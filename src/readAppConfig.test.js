import { readAppConfig } from './readAppConfig.js';

const SETTINGS = {
  EXPO_PUBLIC_API_URL: 'https://api.wiama.example',
  EXPO_PUBLIC_SUPPORT_EMAIL: 'support@wiama.example',
  EXPO_PUBLIC_OIDC_ISSUER: 'https://accounts.example/realms/wiama',
  EXPO_PUBLIC_OIDC_CLIENT_ID: 'wiama',
};

beforeEach(() => {
  Object.assign(process.env, SETTINGS);
});

describe('readAppConfig', () => {
  it('returns the settings', () => {
    expect(readAppConfig()).toEqual({
      apiUrl: 'https://api.wiama.example',
      supportEmail: 'support@wiama.example',
      oidc: { issuer: 'https://accounts.example/realms/wiama', clientId: 'wiama' },
    });
  });

  it('removes the trailing slash of the API address', () => {
    process.env.EXPO_PUBLIC_API_URL = 'https://api.wiama.example/';

    expect(readAppConfig().apiUrl).toBe('https://api.wiama.example');
  });

  it.each(Object.keys(SETTINGS))('throws when %s is missing', name => {
    delete process.env[name];

    expect(readAppConfig).toThrow(`${name} must be set`);
  });

  it.each([
    ['EXPO_PUBLIC_API_URL', 'http://api.wiama.example'],
    ['EXPO_PUBLIC_API_URL', 'api.wiama.example'],
    ['EXPO_PUBLIC_API_URL', 'https://'],
    ['EXPO_PUBLIC_API_URL', 'https://api.wiama.example '],
    ['EXPO_PUBLIC_OIDC_ISSUER', 'http://accounts.example'],
  ])('throws when %s is %p', (name, value) => {
    process.env[name] = value;

    expect(readAppConfig).toThrow(`${name} must be an https:// URL`);
  });
});
