import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, describe, it } from 'node:test';
import sharp from 'sharp';
import { createDevelopmentServer } from '../../../dev/createDevelopmentServer.js';
import { analyzeFrame } from '../../src/features/verification/analyzeFrame.js';
import {
  calculateFaceMatchScore,
  isSamePerson,
  hasDuplicateImage,
} from '../../src/features/verification/faceComparison.js';
import { createImageModels } from '../../src/images/models/createImageModels.js';
import { waitUntil } from '../support/clients.js';
import { FIXTURE_RENDITIONS } from '../support/factories.js';
import { createPendingSelfie, createUnverifiedMember, findSelfie } from '../support/selfies.js';
import { startTestServer } from '../support/startTestServer.js';

const JOB_TIMEOUT_MS = 120_000;

const server = await startTestServer();
after(() => server.close());
const { imageModels } = server.context;

// The project holds no photo of a real person, so the faces come from the library's demo.
const groupPhoto = await fs.readFile(
  new URL(import.meta.resolve('@vladmandic/face-api/demo/sample3.jpg')),
);

function cropPortrait(left, top) {
  return sharp(groupPhoto).extract({ left, top, width: 320, height: 420 }).toBuffer();
}

const portrait = await cropPortrait(930, 130);
const [portraitFace] = await imageModels.detectFaces(portrait);
const [leftTurnedOtherFace] = await imageModels.detectFaces(await cropPortrait(1290, 160));

describe('the real models', () => {
  it('count no face in an image of two colours', async () => {
    assert.equal(await imageModels.countFaces(FIXTURE_RENDITIONS.clear), 0);
  });

  it('distinguish two people', () => {
    assert.equal(isSamePerson(portraitFace, leftTurnedOtherFace), false);
  });

  it('match a face with its tilted version', async () => {
    const [tiltedFace] = await imageModels.detectFaces(await sharp(portrait).rotate(12).toBuffer());

    assert.equal(calculateFaceMatchScore(portraitFace, tiltedFace), 1);
  });

  it('measure a positive yaw for a head turned to its own left', () => {
    assert.equal(Math.sign(leftTurnedOtherFace.yaw), 1);
  });

  it('recognise a mirrored copy', async () => {
    const frame = await analyzeFrame(imageModels, await sharp(portrait).flop().toBuffer());

    assert.equal(hasDuplicateImage(frame.mirroredFaces, [portraitFace]), true);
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

  it('assess a selfie that was submitted before their server started', async testContext => {
    const photos = [{ renditions: { ...FIXTURE_RENDITIONS, clear: portrait } }];
    const member = await createUnverifiedMember(server, { photos });
    const { selfieId } = await createPendingSelfie(member, {
      frontFile: portrait,
      poseFile: portrait,
    });
    const laterServer = await createDevelopmentServer({
      ...server.context.config,
      runsJobWorkers: true,
    });
    testContext.after(() => laterServer.close());

    await laterServer.listen();

    const getFailedChecks = async () => (await findSelfie(server, selfieId)).failedChecks;
    await waitUntil(async () => (await getFailedChecks()).length > 0, JOB_TIMEOUT_MS);
    assert.deepEqual(await getFailedChecks(), ['wrong_pose', 'copied_photo']);
  });
});
