import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { after, describe, it } from 'node:test';
import { LEGAL_TEXTS } from '@wiama/common/legal/index.js';
import { OPERATOR } from '../../../test/fixtures/settings.js';
import { renderPage } from '../../src/features/legal/renderPage.js';
import { startTestServer } from '../support/startTestServer.js';

const NAMES = ['terms', 'privacy', 'guidelines', 'child-safety', 'account-deletion'];

const server = await startTestServer({ config: { operator: OPERATOR } });
after(() => server.close());

function listUrls(html) {
  return [...html.matchAll(/(?:href|src)="(.*?)"/g)].map(match => match[1]);
}

describe('GET /legal/:locale/:name', () => {
  for (const [locale, texts] of Object.entries(LEGAL_TEXTS)) {
    for (const name of NAMES) {
      it(`returns every text of ${locale}/${name} without an access token`, async () => {
        const { title, summary, sections } = texts[name];
        const expectedTexts = [
          title,
          [summary, ...Object.values(sections)].map(Object.values),
        ].flat(3);

        const { data: html } = await server.http.get(`/legal/${locale}/${name}`);

        assert.deepEqual(
          expectedTexts.filter(text => !html.includes(`>${text}<`)),
          [],
        );
      });
    }
  }

  it('declares HTML in UTF-8, in the requested language', async () => {
    const { data: html, headers } = await server.http.get('/legal/fr/terms');

    assert.equal(headers['content-type'], 'text/html; charset=utf-8');
    assert.match(html, /<html lang="fr">/);
  });

  it('refers only to the other pages, by relative URL, and to the operator', async () => {
    const { data: html } = await server.http.get('/legal/fr/privacy');

    assert.deepEqual(listUrls(html), [
      '../en/privacy',
      'mailto:legal@wiama.example',
      'terms',
      'guidelines',
      'child-safety',
      'account-deletion',
    ]);
  });

  it('has a content security policy that allows only its own style sheet', async () => {
    const { data: html, headers } = await server.http.get('/legal/en/terms');

    const [, styleSheet] = html.match(/<style>(.*)<\/style>/s);
    assert.deepEqual(headers['content-security-policy'].split(';'), [
      "default-src 'none'",
      `style-src 'sha256-${createHash('sha256').update(styleSheet).digest('base64')}'`,
      "base-uri 'none'",
      "form-action 'none'",
      "frame-ancestors 'none'",
    ]);
  });

  it('redirects a path with a trailing slash', async () => {
    const { status, headers } = await server.http.get('/legal/en/terms/', { maxRedirects: 0 });

    assert.deepEqual([status, headers.location], [301, '../terms']);
  });

  for (const path of ['de/terms', 'en/cookies', 'en/contact', '__proto__/constructor']) {
    it(`returns 404 for ${path}`, async () => {
      assert.equal((await server.http.get(`/legal/${path}`)).status, 404);
    });
  }
});

describe('renderPage', () => {
  it("escapes the operator's name and email", () => {
    const operator = { name: '<script>A & B</script>', email: '"><i>@wiama.example' };

    const html = renderPage({ locale: 'en', name: 'terms', operator });

    assert.match(html, />&lt;script&gt;A &amp; B&lt;\/script&gt;</);
    assert.doesNotMatch(html, /<script>|<i>/);
  });

  it("refers to the app's support when no operator is set", () => {
    const html = renderPage({ locale: 'en', name: 'terms', operator: {} });

    assert.match(html, /<h2>Contact<\/h2>\s*<p>In the app, open Settings/);
  });
});

describe('GET /legal/operator', () => {
  it('returns the name and email without an access token', async () => {
    assert.deepEqual((await server.http.get('/legal/operator')).data, OPERATOR);
  });
});
