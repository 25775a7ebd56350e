// tfjs requires `long` without declaring it, so the server's package.json does.
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

tf.enableProdMode();
await tf.setBackend('wasm');

// Each model module loads its weights when it is imported, so a task imports only its own.
function createTask(modulePath, functionName) {
  return async ({ pixels, width, height }) => {
    const modelModule = await import(modulePath);
    const image = tf.tensor3d(Float32Array.from(pixels), [height, width, 3]);
    try {
      return await modelModule[functionName](image);
    } finally {
      image.dispose();
    }
  };
}

export const countFaces = createTask('./faceModel.js', 'countFaces');
export const detectFaces = createTask('./faceModel.js', 'detectFaces');
export const scoreNudity = createTask('./nudityModel.js', 'scoreNudity');
