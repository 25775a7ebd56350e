import sharp from 'sharp';

/**
 * Resolves to the `faces` in the unmirrored frame `image`, and the `mirroredFaces` in its mirror
 * image. The models are not symmetric, so only a second pass recognises a mirrored copy.
 */
export async function analyzeFrame(imageModels, image) {
  const mirrorImage = await sharp(image).flop().png().toBuffer();
  return {
    faces: await imageModels.detectFaces(image),
    mirroredFaces: await imageModels.detectFaces(mirrorImage),
  };
}
