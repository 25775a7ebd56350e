import fc from 'fast-check';
import {
  corruptOneField,
  malformedCursor,
  malformedJson,
  malformedText,
  malformedUrlComponent,
} from './malformedValues.js';

const BOUNDARY = 'form-boundary';
const MULTIPART_HEADERS = { 'content-type': `multipart/form-data; boundary=${BOUNDARY}` };

const MALFORMED_HEADERS = [
  { authorization: '' },
  { authorization: 'Bearer' },
  { authorization: 'Bearer a.b.c' },
  { authorization: 'Bearer bnVsbA.bnVsbA.' },
  { authorization: 'Bearer ÿ.ÿ.ÿ' },
  { 'content-type': '' },
  { 'content-type': ';;;' },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/json; charset' },
  { 'content-type': 'application/json; charset=utf-16' },
  { 'content-type': 'application/json; charset=utf-99' },
  { 'content-type': 'multipart/form-data' },
  MULTIPART_HEADERS,
  { 'content-encoding': 'gzip' },
  { 'content-encoding': 'br' },
  { 'content-encoding': 'unknown' },
  { accept: ';q=' },
  { range: 'bytes=9-1' },
  { 'if-modified-since': '2027-02-31' },
  { 'x-forwarded-for': 'x'.repeat(300) },
];

function replaceOneValue(validObject, replacement) {
  return fc
    .tuple(fc.constantFrom(...Object.keys(validObject)), replacement)
    .map(([name, value]) => ({ ...validObject, [name]: value }));
}

function encodeForm(form) {
  const chunks = Object.entries(form).flatMap(([name, value]) => [
    `--${BOUNDARY}\r\nContent-Disposition: form-data; name="${name}"`,
    Buffer.isBuffer(value) ? '; filename="photo.jpg"\r\n\r\n' : '\r\n\r\n',
    value,
    '\r\n',
  ]);
  return Buffer.concat([...chunks, `--${BOUNDARY}--\r\n`].map(chunk => Buffer.from(chunk)));
}

/** The `content` buffer, truncated or with bytes inserted. */
function corruptBytes(content) {
  return fc
    .tuple(fc.nat(content.length), fc.uint8Array(), fc.boolean())
    .map(([index, bytes, isTruncated]) =>
      Buffer.concat([
        content.subarray(0, index),
        ...(isTruncated ? [] : [bytes, content.subarray(index)]),
      ]),
    );
}

function corruptForm(form) {
  const formWithMalformedPart = fc.oneof(
    replaceOneValue(form, malformedText),
    replaceOneValue(form, corruptBytes(Object.values(form).find(Buffer.isBuffer))),
    malformedText.map(name => ({ ...form, [name]: 'value' })),
    fc.constantFrom('mediaType[]', 'a[999999999]').map(name => ({ ...form, [name]: 'value' })),
  );
  return fc
    .oneof(formWithMalformedPart.map(encodeForm), corruptBytes(encodeForm(form)))
    .map(content => ({ headers: MULTIPART_HEADERS, content }));
}

/**
 * Returns an arbitrary of `{params, query, headers, content}`: the valid input with one malformed
 * part. The other parts stay valid, so that the request passes their validation.
 */
export function corruptRequest({ params, query, body, form, isPaged }) {
  const validContent = Buffer.from(JSON.stringify(body ?? {}));
  const queryValue = fc.oneof(
    malformedUrlComponent,
    fc.array(malformedUrlComponent, { maxLength: 2 }),
  );
  const generalCorruption = fc.oneof(
    fc.record({ headers: fc.constantFrom(...MALFORMED_HEADERS) }),
    fc.record({ content: fc.oneof(malformedJson, corruptBytes(validContent)) }),
    fc.record({ query: fc.dictionary(malformedUrlComponent, queryValue, { maxKeys: 2 }) }),
    fc.record({ query: fc.record({ cursor: queryValue }) }),
  );
  const routeCorruptions = [
    params && fc.record({ params: replaceOneValue(params, malformedUrlComponent) }),
    query && fc.record({ query: replaceOneValue(query, queryValue) }),
    isPaged && fc.record({ query: fc.record({ cursor: malformedCursor }) }),
    body && fc.record({ content: corruptOneField(body) }),
    form && corruptForm(form),
  ].filter(Boolean);

  return fc
    .oneof(generalCorruption, ...routeCorruptions.map(arbitrary => ({ arbitrary, weight: 3 })))
    .map(corruption => ({ params, query, content: validContent, ...corruption }));
}
