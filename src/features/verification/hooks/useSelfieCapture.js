import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsForeground } from '../../../services/deviceStatus.js';
import { useChallengeRenewal, useUploadSelfie } from '../api.js';
import { useCheckedFrames } from './useCheckedFrames.js';

const STEPS_BY_FRAME_COUNT = ['front', 'pose', 'upload'];

/** Takes the two frames that answer `challenge`, and uploads them. */
export function useSelfieCapture({ challenge, allowFaceMatching }) {
  const cameraRef = useRef(null);
  const isForeground = useIsForeground();
  const [uploadProgress, setUploadProgress] = useState(0);
  const { frameCount, problem, isCapturing, captureNextFrame, discardFrames } =
    useCheckedFrames(cameraRef);
  const step = STEPS_BY_FRAME_COUNT[frameCount];
  // A new challenge invalidates the previous one, which the captured frames answer.
  const renewChallenge = useChallengeRenewal(step !== 'upload');

  const upload = useUploadSelfie({
    onProgress: setUploadProgress,
    async onError(error) {
      // After a transient error the frames are kept, so that the member can send them again.
      if (!error.isTransient) {
        await renewChallenge();
        discardFrames(error.code === 'challenge_expired' ? 'challenge_expired' : 'upload_refused');
      }
    },
  });

  async function captureFrame() {
    const framePair = await captureNextFrame();
    if (framePair) {
      upload.mutate({ ...framePair, challengeId: challenge.id, allowFaceMatching });
    }
  }

  // The system may end a backgrounded app, which would leave the front frame's file behind.
  const handleBackground = useEffectEvent(() => {
    if (step === 'pose' || isCapturing) {
      discardFrames('interrupted');
    }
  });
  useEffect(() => {
    if (!isForeground) {
      handleBackground();
    }
  }, [isForeground]);

  return {
    cameraRef,
    step,
    problem,
    isCapturing,
    uploadProgress,
    uploadError: step === 'upload' ? upload.error : null,
    captureFrame,
    retryUpload: () => upload.mutate(upload.variables),
  };
}
