import { LEGAL_DOCUMENTS, LOCALES } from '@wiama/common/enums.js';
import { Router } from 'express';
import { contentSecurityPolicy } from 'helmet';
import { ApiError } from '../../http/ApiError.js';
import { renderPage, STYLE_SOURCE } from './renderPage.js';

const setPagePolicy = contentSecurityPolicy({
  useDefaults: false,
  directives: {
    defaultSrc: "'none'",
    styleSrc: STYLE_SOURCE,
    baseUri: "'none'",
    formAction: "'none'",
    frameAncestors: "'none'",
  },
});

export function createLegalRouter({ config: { operator } }) {
  const router = Router();

  router.get('/legal/operator', (_request, response) => {
    response.json({ name: operator.name || null, email: operator.email || null });
  });

  router.get('/legal/:locale/:name', setPagePolicy, (request, response) => {
    const { locale, name } = request.params;
    if (!LOCALES.includes(locale) || !LEGAL_DOCUMENTS.includes(name)) {
      throw new ApiError(
        'not_found',
        `locale must be one of ${LOCALES.join(', ')}, and name one of ${LEGAL_DOCUMENTS.join(', ')}`,
      );
    }
    // A trailing slash would change the target of the page's relative links.
    if (request.path.endsWith('/')) {
      response.redirect(301, `../${name}`);
    } else {
      response.send(renderPage({ locale, name, operator }));
    }
  });

  return router;
}
