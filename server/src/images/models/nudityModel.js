// The CommonJS build of nsfwjs takes many seconds and about 1 GB to load the same weights.
import { load } from 'nsfwjs/core';
import { MobileNetV2MidModel } from 'nsfwjs/models/mobilenet_v2_mid';

const EXPLICIT_CLASS_NAMES = ['Porn', 'Hentai'];

// The package's smaller default model flags portraits with a hijab.
const model = await load('MobileNetV2Mid', { modelDefinitions: [MobileNetV2MidModel] });

export async function scoreNudity(image) {
  const predictions = await model.classify(image);
  return predictions
    .filter(({ className }) => EXPLICIT_CLASS_NAMES.includes(className))
    .reduce((sum, { probability }) => sum + probability, 0);
}
