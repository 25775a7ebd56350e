// tfjs requires `long` without declaring it, so the server's package.json does.
import * as tf from '@tensorflow/tfjs';
import '@tensorflow/tfjs-backend-wasm';

tf.enableProdMode();
await tf.setBackend('wasm');

function createImageTensor({ pixels, width, height }) {
  return tf.tensor3d(Float32Array.from(pixels), [height, width, 3]);
}

// Each model module loads its weights when it is imported, so a task imports only its own.
function createTask(modulePath, functionName) {
  return async decodedImages => {
    const modelModule = await import(modulePath);
    const images = decodedImages.map(createImageTensor);
    try {
      return await modelModule[functionName](...images);
    } finally {
      tf.dispose(images);
    }
  };
}

export const countFaces = createTask('./faceModel.js', 'countFaces');
export const detectFaces = createTask('./faceModel.js', 'detectFaces');
export const detectFacesInCloseUps = createTask('./faceModel.js', 'detectFacesInCloseUps');
export const scoreNudity = createTask('./nudityModel.js', 'scoreNudity');
