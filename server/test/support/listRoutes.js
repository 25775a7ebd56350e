import { createHttpApp } from '../../src/createHttpApp.js';

function listRouterRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route) {
      return Object.keys(route.methods).map(method => `${method.toUpperCase()} ${route.path}`);
    }
    return handle.stack ? listRouterRoutes(handle) : [];
  });
}

/** Returns every route of the HTTP API, such as 'GET /profiles/:userId'. */
export function listRoutes(context) {
  return [...new Set(listRouterRoutes(createHttpApp(context).router))];
}
