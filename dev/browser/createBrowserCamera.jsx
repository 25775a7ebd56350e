import './camera.css';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { createCameraFile, drawCameraImage } from './drawCameraImage.js';
import { SELFIE_UPLOAD_SIMULATIONS } from './selfieUploadSimulations.js';

const FORWARD_FACE = { widthRatio: 0.5, yawDegrees: 0 };
const LEFT_TURNED_FACE = { ...FORWARD_FACE, yawDegrees: 32 };
const GROUP_FACE = { ...FORWARD_FACE, widthRatio: 0.42 };

// Each of these simulations lasts until the next capture.
const FACES_BY_SIMULATION = {
  'Show no face': [],
  'Show two faces': [GROUP_FACE, GROUP_FACE],
  'Stand too far away': [{ ...FORWARD_FACE, widthRatio: 0.25 }],
  'Keep facing forward': [FORWARD_FACE],
  'Turn too far': [{ ...FORWARD_FACE, yawDegrees: 55 }],
};

// While this prompt is shown, camera.css flips the view.
const RIGHT_TURN_SELECTOR = '[data-testid="selfie-prompt-turn_right"]';

function getVisibleFaces({ simulatedFaces, isTurned }) {
  return simulatedFaces ?? [isTurned ? LEFT_TURNED_FACE : FORWARD_FACE];
}

/**
 * Creates `{camera, faceDetector}` without a webcam. An illustrated member faces forward, and turns
 * her head after the first capture.
 */
export function createBrowserCamera() {
  const store = createStore(() => ({ isTurned: false, simulatedFaces: null }));
  const errorListeners = new Set();
  let hasFrontCamera = true;
  let failsNextCapture = false;

  async function captureFrame() {
    if (failsNextCapture) {
      failsNextCapture = false;
      throw new Error('Simulated capture failure');
    }
    const faces = getVisibleFaces(store.getState());
    const isMirrored = !document.querySelector(RIGHT_TURN_SELECTOR);
    const uploadPart = await createCameraFile(faces);
    store.setState(({ isTurned }) => ({
      isTurned: isTurned || faces[0] === FORWARD_FACE,
      simulatedFaces: null,
    }));
    return { uploadPart, isMirrored, drawnFaces: faces };
  }

  function CameraView({ ref, isActive, onReadyChange, onError, style }) {
    const imageUrl = useStore(store, state => drawCameraImage(getVisibleFaces(state)));
    const reportError = useEffectEvent(() => onError(new Error('Simulated camera failure')));
    useImperativeHandle(ref, () => ({ captureFrame }), []);

    useEffect(() => {
      store.setState({ isTurned: false });
      onReadyChange(isActive);
    }, [isActive, onReadyChange]);

    useEffect(() => {
      const handleError = () => reportError();
      errorListeners.add(handleError);
      return () => errorListeners.delete(handleError);
    }, []);

    return (
      <View testID="camera-view" style={style}>
        {isActive && <img className="camera-image" src={imageUrl} alt="" />}
      </View>
    );
  }

  const faceSimulations = Object.entries(FACES_BY_SIMULATION).map(([label, simulatedFaces]) => [
    label,
    () => store.setState({ simulatedFaces }),
  ]);
  const actions = {
    ...Object.fromEntries(faceSimulations),
    'Fail the next capture': () => {
      failsNextCapture = true;
    },
    'Fail the open camera': () => errorListeners.forEach(listener => listener()),
    'Remove the front camera': () => {
      hasFrontCamera = false;
    },
    'Restore the front camera': () => {
      hasFrontCamera = true;
    },
    ...SELFIE_UPLOAD_SIMULATIONS,
  };

  return {
    camera: {
      CameraView,
      hasFrontCamera: async () => hasFrontCamera,
      // A frame exists only in memory.
      async deleteFrame() {},
      controls: { title: 'Selfie', actions },
    },
    faceDetector: { detectFaces: async frame => frame.drawnFaces },
  };
}
