import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { LEGAL_DOCUMENTS, LOCALES } from '@wiama/common/enums.js';
import { LEGAL_TEXTS } from '@wiama/common/legal/index.js';
import { Eta } from 'eta';

const STYLE_SHEET = fs.readFileSync(new URL('./page.css', import.meta.url), 'utf8');

/** The Content-Security-Policy source that allows the page's inline style sheet. */
export const STYLE_SOURCE = `'sha256-${createHash('sha256').update(STYLE_SHEET).digest('base64')}'`;

const eta = new Eta({ views: import.meta.dirname, cache: true });

/** Returns the HTML of the document `name`. Links are relative, as a proxy can add a path prefix. */
export function renderPage({ locale, name, operator }) {
  const texts = LEGAL_TEXTS[locale];
  return eta.render('page', {
    locale,
    operator,
    texts,
    document: texts[name],
    styleSheet: STYLE_SHEET,
    languageLinks: LOCALES.filter(other => other !== locale).map(otherLocale => ({
      locale: otherLocale,
      url: `../${otherLocale}/${name}`,
      label: LEGAL_TEXTS[otherLocale].languageName,
    })),
    documentLinks: LEGAL_DOCUMENTS.filter(other => other !== name).map(otherName => ({
      url: otherName,
      label: texts[otherName].title,
    })),
  });
}
