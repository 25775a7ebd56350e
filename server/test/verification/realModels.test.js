import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import {
  calculateFaceMatchScore,
  isSamePerson,
} from '../../src/features/verification/faceComparison.js';
import { isSameImage } from '../../src/features/verification/isSameImage.js';
import { createImageModels } from '../../src/images/models/createImageModels.js';
import { waitUntil } from '../support/clients.js';
import { FIXTURE_RENDITIONS } from '../support/factories.js';
import { createPendingSelfie, createUnverifiedMember, findSelfie } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';

const JOB_TIMEOUT_MS = 120_000;

const server = await startTestServer();
// Its job workers start at `listen`. Every test uses its models, so that they load once.
const laterServer = await createDevelopmentServer({
  ...server.context.config,
  runsJobWorkers: true,
});
after(async () => {
  await laterServer.close();
  await server.close();
});
const { imageModels } = laterServer.context;

// The project holds no photo of a real person, so the faces come from the library's demo.
const groupPhoto = await fs.readFile(
  new URL(import.meta.resolve('@vladmandic/face-api/demo/sample3.jpg')),
);

function cropGroupPhoto(left, width) {
  return sharp(groupPhoto).extract({ left, top: 130, width, height: 450 }).toBuffer();
}

const portrait = await cropGroupPhoto(930, 320);
// The second image shows another person, whose head is turned to its own left.
const [[portraitFace], [turnedFace]] = await imageModels.detectFacesInCloseUps([
  portrait,
  await cropGroupPhoto(1250, 360),
]);
const [[tiltedFace], [mirroredGreyFace]] = await imageModels.detectFacesInCloseUps([
  await sharp(portrait).rotate(12).toBuffer(),
  await sharp(portrait).flop().greyscale().toBuffer(),
]);

describe('the real models', () => {
  it('count no face in an image of two colours', async () => {
    assert.equal(await imageModels.countFaces(FIXTURE_RENDITIONS.clear), 0);
  });

  it('find a second face that is too small for a shared detector pass', async () => {
    const secondFace = await sharp(portrait).resize(110).toBuffer();
    const frame = await sharp(portrait)
      .resize(220)
      .extend({ right: 580, background: 'grey' })
      .composite([{ input: secondFace }])
      .toBuffer();

    const [faces] = await imageModels.detectFacesInCloseUps([frame, frame]);

    assert.equal(faces.length, 2);
  });

  it('distinguish two people', () => {
    assert.equal(isSamePerson(portraitFace, turnedFace), false);
  });

  it('match a face with its tilted version', () => {
    assert.equal(calculateFaceMatchScore(portraitFace, tiltedFace), 1);
  });

  it('measure a yaw above 0.3 for a head turned far to its own left', () => {
    assert.ok(turnedFace.yaw > 0.3, `yaw must be above 0.3, received ${turnedFace.yaw}`);
  });

  it('recognise a tilted copy', () => {
    assert.equal(isSameImage(tiltedFace, portraitFace), true);
  });

  it('recognise a mirrored greyscale copy', () => {
    assert.equal(isSameImage(mirroredGreyFace, portraitFace), true);
  });

  it('give a portrait a nudity score below 0.5', async () => {
    const score = await imageModels.scoreNudity(portrait);

    assert.ok(score > 0 && score < 0.5, `score must be between 0 and 0.5, received ${score}`);
  });

  it('abort an unfinished task on close', async () => {
    const closingModels = createImageModels(server.context.logger);
    const task = closingModels.detectFaces(portrait);

    await Promise.all([closingModels.close(), assert.rejects(task, { name: 'AbortError' })]);
  });

  it('assess a selfie that was submitted before their server started', async () => {
    const photos = [{ renditions: { ...FIXTURE_RENDITIONS, clear: portrait } }];
    const member = await createUnverifiedMember(server, { photos });
    const { selfieId } = await createPendingSelfie(member, {
      frontFile: portrait,
      poseFile: portrait,
    });

    await laterServer.listen();

    const getFailedChecks = async () => (await findSelfie(server, selfieId)).failedChecks;
    await waitUntil(async () => (await getFailedChecks()).length > 0, JOB_TIMEOUT_MS);
    assert.deepEqual(await getFailedChecks(), ['wrong_pose', 'copied_photo']);
  });
});
