import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  AuthRequest,
  exchangeCodeAsync,
  fetchDiscoveryAsync,
  Prompt,
  TokenError,
} from 'expo-auth-session';
import { randomUUID } from 'expo-crypto';
import { Linking } from 'react-native';
import { REQUEST_TIMEOUT_MS } from '../http/createHttpClient.js';
import { RequestError } from '../http/RequestError.js';

// AndroidManifest.xml and Info.plist register this scheme.
const REDIRECT_URI = 'com.wiama.app://oauth/callback';
const HAS_SIGNED_IN_KEY = 'accountProvider:hasSignedIn';
// Stored, because Android can terminate the app while the member is on the provider's page.
const PENDING_REQUEST_KEY = 'accountProvider:pendingRequest';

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

/** Resolves to the stored authorization request that the redirect `url` answers, or to null. */
async function findPendingRequest(url) {
  if (!url?.startsWith(REDIRECT_URI)) {
    return null;
  }
  const pendingRequest = JSON.parse(await AsyncStorage.getItem(PENDING_REQUEST_KEY));
  return pendingRequest?.state === new URL(url).searchParams.get('state') ? pendingRequest : null;
}

/** Creates the OpenID Connect client: the authorization code flow with PKCE, in the system browser. */
export function createAccountProvider({ issuer, clientId }) {
  let isPrompting = false;
  let latestUrl = null;

  /** Resolves to `{identityToken, nonce}`, or to null if `url` answers no pending request. */
  async function completeRedirect(url) {
    const pendingRequest = await findPendingRequest(url);
    if (!pendingRequest) {
      return null;
    }
    await AsyncStorage.removeItem(PENDING_REQUEST_KEY);
    const { state, nonce, codeVerifier, tokenEndpoint } = pendingRequest;
    const client = { clientId, redirectUri: REDIRECT_URI };
    const { error, params } = new AuthRequest({ ...client, state }).parseReturnUrl(url);
    if (error) {
      throw error;
    }

    const grant = { ...client, code: params.code, extraParams: { code_verifier: codeVerifier } };
    const { idToken } = await awaitIssuerResponse(exchangeCodeAsync(grant, { tokenEndpoint }));
    if (!idToken) {
      throw new Error(`The token response of issuer ${issuer} has no id_token`);
    }
    await AsyncStorage.setItem(HAS_SIGNED_IN_KEY, 'true');
    return { identityToken: idToken, nonce };
  }

  /** Resolves to `{identityToken, nonce}`, or to null if the member leaves the provider's page. */
  async function requestIdentity() {
    const endpoints = await discoverEndpoints(issuer);
    const nonce = randomUUID();
    const authRequest = await createAuthRequest(clientId, nonce);
    const url = await authRequest.makeAuthUrlAsync(endpoints);
    const { state, codeVerifier } = authRequest;
    const pendingRequest = { state, nonce, codeVerifier, tokenEndpoint: endpoints.tokenEndpoint };
    await AsyncStorage.setItem(PENDING_REQUEST_KEY, JSON.stringify(pendingRequest));

    isPrompting = true;
    const result = await authRequest.promptAsync(endpoints, { url }).finally(() => {
      isPrompting = false;
    });
    if (result.type === 'error') {
      throw result.error;
    }
    return result.type === 'success' ? completeRedirect(result.url) : null;
  }

  /**
   * Calls `onRedirect(url)` for a redirect that requestIdentity missed and that is not completed
   * yet. On Android, expo-web-browser reports a dismissal as soon as the app becomes active, while
   * the provider's page stays open. Returns a function that unsubscribes.
   */
  function subscribeToLateRedirects(onRedirect, onError) {
    async function reportLatestUrl() {
      const url = latestUrl ?? (await Linking.getInitialURL());
      if (await findPendingRequest(url)) {
        onRedirect(url);
      }
    }

    reportLatestUrl().catch(onError);
    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (!isPrompting) {
        latestUrl = url;
        reportLatestUrl().catch(onError);
      }
    });
    return () => subscription.remove();
  }

  return { requestIdentity, subscribeToLateRedirects, completeRedirect };
}
