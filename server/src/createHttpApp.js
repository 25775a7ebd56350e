import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { createAccountRouter } from './features/account/routes.js';
import { getAccount } from './features/account/service.js';
import { createAuthentication, refuseSuspendedUser } from './features/auth/middleware.js';
import { createAuthRouter } from './features/auth/routes.js';
import { createChatRouter } from './features/chat/routes.js';
import { createCitiesRouter } from './features/cities/routes.js';
import { createDiscoveryRouter } from './features/discovery/routes.js';
import { createGuardianRouter } from './features/guardian/routes.js';
import { createLegalRouter } from './features/legal/routes.js';
import { createLikesRouter } from './features/likes/routes.js';
import { createMatchesRouter } from './features/matches/routes.js';
import { createMediaRouter } from './features/media/routes.js';
import { createModerationRouter } from './features/moderation/routes.js';
import { createNotificationsRouter } from './features/notifications/routes.js';
import { createPhotosRouter } from './features/photos/routes.js';
import { createPreferencesRouter } from './features/preferences/routes.js';
import { createProfileRouter } from './features/profile/routes.js';
import { createSafetyRouter } from './features/safety/routes.js';
import { createSettingsRouter } from './features/settings/routes.js';
import { createPremiumExpiry } from './features/subscription/middleware.js';
import { createSubscriptionRouter } from './features/subscription/routes.js';
import { createVerificationRouter } from './features/verification/routes.js';
import { ApiError } from './http/ApiError.js';
import { createAppVersionCheck } from './http/appVersion.js';
import { createHealthRouter } from './http/createHealthRouter.js';
import { createRefusalCache } from './http/createRefusalCache.js';
import { createRequestLogger } from './http/createRequestLogger.js';
import { handleError } from './http/handleError.js';

const MAX_JSON_BODY_BYTES = 16 * 1024;

function disableCaching(_request, response, next) {
  response.set('Cache-Control', 'no-store');
  next();
}

// By default a body with another Content-Type is ignored, and a save would succeed without effect.
function expectsJsonBody(request) {
  return !request.path.startsWith('/media');
}

function refuseUnknownRoute(request) {
  throw new ApiError('not_found', `No route matches this ${request.method} request`);
}

export function createHttpApp(context) {
  const { sendCachedRefusal, cacheRefusal } = createRefusalCache();
  const app = express();
  app.set('trust proxy', context.config.trustedProxyCount);
  app.set('etag', false);
  app.use(context.metrics.measureRequest, sendCachedRefusal, createRequestLogger(context.logger));
  app.use(helmet(), disableCaching);
  app.use(createAppVersionCheck(context.config));
  app.use(express.json({ limit: MAX_JSON_BODY_BYTES, type: expectsJsonBody }));

  // The errors of these routes are not cached, because no access token tells their callers apart.
  app.use(
    createHealthRouter(context),
    createLegalRouter(context),
    createAuthRouter(context),
    handleError,
  );

  // It follows /auth, because the length of a compressed body could help to guess a token in it.
  app.use(compression());

  // Every route below requires an access token.
  app.use(createAuthentication(context), createPremiumExpiry(context));
  app.use(createAccountRouter(context), createSettingsRouter(context));

  // Every route below is closed to a suspended member.
  app.use(refuseSuspendedUser);
  app.use(
    createProfileRouter(context, { getAccount }),
    createPreferencesRouter(context, { getAccount }),
    createCitiesRouter(context),
    createMediaRouter(context),
    createPhotosRouter(context, { getAccount }),
    createVerificationRouter(context, { getAccount }),
    createDiscoveryRouter(context),
    createLikesRouter(context),
    createMatchesRouter(context),
    createChatRouter(context),
    createGuardianRouter(context, { getAccount }),
    createNotificationsRouter(context),
    createSubscriptionRouter(context, { getAccount }),
    createSafetyRouter(context),
    createModerationRouter(context),
  );

  app.use(refuseUnknownRoute, cacheRefusal, handleError);
  return app;
}
