import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  TokenError,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { REQUEST_TIMEOUT_MS } from '../http/createHttpClient.js';
import { RequestError } from '../http/RequestError.js';

// AndroidManifest.xml and Info.plist register this scheme.
const REDIRECT_URI = 'com.wiama.app://oauth/callback';
const HAS_SIGNED_IN_KEY = 'accountProvider:hasSignedIn';

/** Gives a request to the issuer the timeout and the transient errors of a request to the API. */
function awaitIssuerResponse(request) {
  let timer;
  const timeout = new Promise((_resolve, reject) => {
    const message = `The issuer did not respond within ${REQUEST_TIMEOUT_MS} ms`;
    timer = setTimeout(reject, REQUEST_TIMEOUT_MS, new RequestError({ code: 'timeout', message }));
  });
  const response = request.catch(error => {
    const hasIssuerResponded = error instanceof TokenError || error instanceof SyntaxError;
    throw hasIssuerResponded
      ? error
      : new RequestError({ code: 'network_error', message: error.message });
  });
  return Promise.race([response, timeout]).finally(() => clearTimeout(timer));
}

async function discoverEndpoints(issuer) {
  const endpoints = await awaitIssuerResponse(fetchDiscoveryAsync(issuer.replace(/\/$/, '')));
  if (!endpoints.authorizationEndpoint) {
    throw new Error(`The metadata of issuer ${issuer} has no authorization_endpoint`);
  }
  return endpoints;
}

async function createAuthRequest(clientId, nonce) {
  // The provider's browser session outlives a sign-out. Without the prompt, the next person to
  // hold the phone would enter the previous member's account in one tap.
  const hasSignedIn = await AsyncStorage.getItem(HAS_SIGNED_IN_KEY);
  return new AuthRequest({
    clientId,
    redirectUri: REDIRECT_URI,
    scopes: ['openid'],
    usePKCE: true,
    prompt: hasSignedIn ? Prompt.Login : undefined,
    extraParams: { nonce },
  });
}

/** Creates the OpenID Connect client: the authorization code flow with PKCE, in the system browser. */
export function createAccountProvider({ issuer, clientId }) {
  return {
    /** Resolves to `{identityToken, nonce}`, or to null if the member closes the provider's page. */
    async requestIdentity() {
      const endpoints = await discoverEndpoints(issuer);
      const nonce = randomUUID();
      const authRequest = await createAuthRequest(clientId, nonce);

      const result = await authRequest.promptAsync(endpoints);
      if (result.type === 'error') {
        throw result.error;
      }
      if (result.type !== 'success') {
        return null;
      }

      const grant = {
        clientId,
        redirectUri: REDIRECT_URI,
        code: result.params.code,
        extraParams: { code_verifier: authRequest.codeVerifier },
      };
      const { idToken } = await awaitIssuerResponse(exchangeCodeAsync(grant, endpoints));
      if (!idToken) {
        throw new Error(`The token response of issuer ${issuer} has no id_token`);
      }
      await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
      return { identityToken: idToken, nonce };
    },
  };
}
