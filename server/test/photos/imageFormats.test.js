import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { crc32 } from 'node:zlib';
import fc from 'fast-check';
import sharp from 'sharp';
import { createRenditions } from '../../src/images/createRenditions.js';
import { getAccount } from '../support/clients.js';
import { readPhotoFixture, signInMember } from '../support/factories.js';
import { listStoredFiles, uploadPhoto } from '../support/media.js';
import { startTestServer } from '../support/startTestServer.js';

const server = await startTestServer();
after(() => server.close());

const UPRIGHT_JPEG = await readPhotoFixture('upright.jpg');
const UPRIGHT_HEIC = await readPhotoFixture('heic-named-as.jpg');
const UPRIGHT_AVIF = await sharp(UPRIGHT_JPEG).avif({ effort: 0 }).toBuffer();
const UPRIGHT_WEBP = await sharp(UPRIGHT_JPEG).webp({ effort: 0 }).toBuffer();
const PROGRESSIVE_JPEG = await sharp(UPRIGHT_JPEG).jpeg({ progressive: true }).toBuffer();
const INTERLACED_PNG = await sharp(UPRIGHT_JPEG).png({ progressive: true }).toBuffer();
const UPRIGHT_IMAGE = { format: 'jpeg', width: 600, height: 800, top: 'red', bottom: 'blue' };

async function uploadAndDownload(content, params) {
  const member = await signInMember(server);
  const { data: photo } = await uploadPhoto(member, content);
  return (await member.http.get(photo.url, { params, responseType: 'arraybuffer' })).data;
}

async function describeImage(content) {
  const { format, width, height } = await sharp(content).metadata();
  const pixels = await sharp(content).resize(1, 4, { fit: 'fill' }).raw().toBuffer();
  const getColorName = ([red, , blue]) => (red > blue ? 'red' : 'blue');
  return {
    format,
    width,
    height,
    top: getColorName(pixels),
    bottom: getColorName(pixels.subarray(9)),
  };
}

function createJpegDeclaring(width, height, jpeg = UPRIGHT_JPEG) {
  const content = Buffer.from(jpeg);
  const frameHeaderOffset = content.toString('latin1').search(/\xFF[\xC0\xC2]/);
  content.writeUInt16BE(height, frameHeaderOffset + 5);
  content.writeUInt16BE(width, frameHeaderOffset + 7);
  return content;
}

function createPngDeclaring(width, height) {
  const content = Buffer.from(INTERLACED_PNG);
  content.writeUInt32BE(width, 16);
  content.writeUInt32BE(height, 20);
  content.writeUInt32BE(crc32(content.subarray(12, 29)), 29);
  return content;
}

function createWebpDeclaring(width, height) {
  const content = Buffer.from(UPRIGHT_WEBP);
  content.writeUInt16LE(width, 26);
  content.writeUInt16LE(height, 28);
  return content;
}

function createHeicDeclaring(width, height, container = UPRIGHT_HEIC) {
  const content = Buffer.from(container);
  const sizeBoxOffset = content.indexOf('ispe');
  content.writeUInt32BE(width, sizeBoxOffset + 8);
  content.writeUInt32BE(height, sizeBoxOffset + 12);
  return content;
}

function createPng(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'red' } })
    .png()
    .toBuffer();
}

const REFUSED_FILES = {
  'a 1x1 photo': [await createPng(1, 1), 400, 'image_too_small'],
  'a 6000x200 strip': [await createPng(6000, 200), 400, 'image_too_small'],
  'truncated.jpg': [await readPhotoFixture('truncated.jpg'), 400, 'image_corrupt'],
  'svg-named-as.jpg': [await readPhotoFixture('svg-named-as.jpg'), 415, 'image_format_unsupported'],
  'a TIFF file': [await sharp(UPRIGHT_JPEG).tiff().toBuffer(), 415, 'image_format_unsupported'],
  'an MP4 video': [Buffer.from('\0\0\0\x14ftypisom\0\0\0\0mp42'), 415, 'image_format_unsupported'],
  'a truncated HEIC file': [UPRIGHT_HEIC.subarray(0, 40), 400, 'image_corrupt'],
  'an empty file': [Buffer.alloc(0), 400, 'file_empty'],
  'a 30 MB file': [Buffer.concat([UPRIGHT_JPEG], 30_000_000), 413, 'file_too_large'],
  'a 225-megapixel JPEG': [createJpegDeclaring(15_000, 15_000), 413, 'image_too_large'],
  'a 54-megapixel HEIC': [createHeicDeclaring(9000, 6000), 413, 'image_too_large'],
  'a 54-megapixel progressive JPEG': [
    createJpegDeclaring(9000, 6000, PROGRESSIVE_JPEG),
    413,
    'image_too_large',
  ],
  'a 54-megapixel interlaced PNG': [createPngDeclaring(9000, 6000), 413, 'image_too_large'],
  'a PNG 100,000 pixels wide': [createPngDeclaring(100_000, 500), 413, 'image_too_large'],
  'a 54-megapixel WebP': [createWebpDeclaring(9000, 6000), 413, 'image_too_large'],
  'a 36-megapixel AVIF': [createHeicDeclaring(6000, 6000, UPRIGHT_AVIF), 413, 'image_too_large'],
};

describe('accepted photos', () => {
  it('keeps the colours of a Display P3 HEIC', async () => {
    // The fixture's four bands in sRGB. Read without its profile, they are off by up to 28.
    const expectedValues = [200, 60, 50, 60, 160, 80, 224, 172, 140, 50, 80, 190];

    const downloadedImage = await uploadAndDownload(await readPhotoFixture('display-p3.heic'));

    const pixels = await sharp(downloadedImage).raw().toBuffer();
    const values = [100, 300, 500, 700].flatMap(row => {
      const offset = row * UPRIGHT_IMAGE.width * 3;
      return [...pixels.subarray(offset, offset + 3)];
    });
    const errors = expectedValues.map((value, index) => Math.abs(value - values[index]));
    assert.ok(Math.max(...errors) <= 5, `Received ${values}`);
  });

  for (const fileName of [
    'upright.jpg',
    'orientation-6.jpg',
    'heic-named-as.jpg',
    'tiled-rotated.heic',
    'nonstandard-scan-header.jpg',
    'cmyk.jpg',
    'alpha.png',
    'upright.webp',
  ]) {
    it(`serves ${fileName} as an upright JPEG`, async () => {
      const downloadedImage = await uploadAndDownload(await readPhotoFixture(fileName));

      assert.deepEqual(await describeImage(downloadedImage), UPRIGHT_IMAGE);
    });
  }

  for (const [description, content] of [
    ['an AVIF file', UPRIGHT_AVIF],
    ['a progressive JPEG', PROGRESSIVE_JPEG],
    ['an interlaced PNG', INTERLACED_PNG],
  ]) {
    it(`serves ${description} as an upright JPEG`, async () => {
      assert.deepEqual(await describeImage(await uploadAndDownload(content)), UPRIGHT_IMAGE);
    });
  }

  it('reduces a 200-megapixel JPEG to 1200x1600', async () => {
    const canvas = { width: 12_240, height: 16_320, channels: 3, background: 'red' };
    const jpeg = await sharp({ create: canvas }).jpeg({ optimiseCoding: false }).toBuffer();

    const { width, height } = await describeImage(await uploadAndDownload(jpeg));

    assert.deepEqual([width, height], [1200, 1600]);
  });

  for (const rendition of ['clear', 'blurred']) {
    it(`leaves no metadata of gps.jpg in the ${rendition} rendition`, async () => {
      const downloadedImage = await uploadAndDownload(await readPhotoFixture('gps.jpg'), {
        rendition,
      });

      const { exif, icc, iptc, xmp, comments } = await sharp(downloadedImage).metadata();
      assert.deepEqual([exif, icc, iptc, xmp, comments].filter(Boolean), []);
    });
  }
});

describe('refused photos', () => {
  for (const [description, [content, status, code]] of Object.entries(REFUSED_FILES)) {
    it(`returns ${status} ${code} for ${description} and stores nothing`, async () => {
      const member = await signInMember(server);

      const response = await uploadPhoto(member, content);

      assert.deepEqual([response.status, response.data.error.code], [status, code]);
      assert.deepEqual((await getAccount(member)).photos, []);
      assert.deepEqual(await listStoredFiles(server, member), []);
    });
  }
});

describe('createRenditions', () => {
  it('either re-encodes a JPEG with an altered header byte or throws a 4xx error', async () => {
    const property = fc.asyncProperty(fc.nat(300), fc.nat(255), async (offset, byte) => {
      const content = Buffer.from(UPRIGHT_JPEG).fill(byte, offset, offset + 1);

      const status = await createRenditions(content).then(
        () => 201,
        error => error.status,
      );

      assert.ok([201, 400, 413, 415].includes(status), `Received status ${status}`);
    });

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });

  it('re-encodes eight parallel images one at a time', async t => {
    const { toBuffer } = sharp.prototype;
    let taskCount = 0;
    let maxTaskCount = 0;
    t.mock.method(sharp.prototype, 'toBuffer', async function countTask() {
      taskCount += 1;
      maxTaskCount = Math.max(maxTaskCount, taskCount);
      const output = await toBuffer.call(this);
      taskCount -= 1;
      return output;
    });

    await Promise.all(Array.from({ length: 8 }, () => createRenditions(UPRIGHT_JPEG)));

    assert.equal(maxTaskCount, 1);
  });
});
