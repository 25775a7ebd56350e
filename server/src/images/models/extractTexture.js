import * as tf from '@tensorflow/tfjs';
import { FACE_CROP_SIZE } from './faceGeometry.js';

const LUMA_WEIGHTS = [0.299, 0.587, 0.114];
const FINE_SIGMA = 1.5;
const COARSE_SIGMA = 3;

// A Gaussian blur is separable: one matrix product blurs the columns, and another the rows.
function blurCrop(greyCrop, sigma) {
  const indexes = tf.range(0, FACE_CROP_SIZE);
  const squaredOffsets = tf.squaredDifference(indexes, indexes.expandDims(1));
  const weights = tf.exp(squaredOffsets.div(-2 * sigma ** 2));
  const kernel = weights.div(weights.sum(1, true));
  return kernel.matMul(greyCrop).matMul(kernel.transpose());
}

/**
 * Returns the fine detail of an aligned face `crop`, as a difference of Gaussians with one value for
 * each pixel. It discards colour, lighting and compression noise. Call it inside tf.tidy.
 */
export function extractTexture(crop) {
  const greyCrop = crop.squeeze().mul(LUMA_WEIGHTS).sum(-1);
  return blurCrop(greyCrop, FINE_SIGMA).sub(blurCrop(greyCrop, COARSE_SIGMA));
}
