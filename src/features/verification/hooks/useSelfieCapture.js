import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useIsForeground, useIsOnline } from '../../../services/deviceStatus.js';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { useUploadSelfie } from '../api.js';
import { findFrameProblem } from '../findFrameProblem.js';

const STEPS_BY_FRAME_COUNT = ['front', 'pose', 'upload'];

/**
 * Captures frames with `cameraRef`, and keeps those that pass the on-device check: first the front
 * frame, then the pose frame. The file of a refused frame is deleted at once, and the others at
 * `discardFrames` or on unmount.
 */
function useCheckedFrames(cameraRef) {
  const { camera, crashReporter, faceDetector, haptics } = useServices();
  const [frames, setFrames] = useState([]);
  const [problem, setProblem] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);
  // The second tap of a double tap can arrive before `isCapturing` has disabled the shutter.
  const isCapturingRef = useRef(false);
  // Aborting it deletes the kept frames, and cancels the capture or the upload in progress.
  const abortControllerRef = useRef(null);

  useEffect(() => {
    abortControllerRef.current = new AbortController();
    return () => abortControllerRef.current.abort();
  }, []);

  const deleteFrame = frame => camera.deleteFrame(frame).catch(crashReporter.recordError);

  async function captureFrameWithFaces() {
    const frame = await cameraRef.current.captureFrame();
    try {
      return { ...frame, faces: await faceDetector.detectFaces(frame) };
    } catch (error) {
      deleteFrame(frame);
      throw error;
    }
  }

  /** Resolves to `{frontFrame, poseFrame, signal}` if this frame completes the pair, or to null. */
  async function captureNextFrame() {
    if (isCapturingRef.current) {
      return null;
    }
    const { signal } = abortControllerRef.current;
    const [frontFrame] = frames;
    isCapturingRef.current = true;
    setIsCapturing(true);
    setProblem(null);
    try {
      const frame = await captureFrameWithFaces();
      const frameProblem = signal.aborted
        ? 'interrupted'
        : findFrameProblem(frame.faces, frontFrame?.faces[0]);
      if (frameProblem) {
        deleteFrame(frame);
        setProblem(frameProblem);
        return null;
      }
      signal.addEventListener('abort', () => deleteFrame(frame));
      haptics.playLightImpact();
      setFrames([...frames, frame]);
      return frontFrame ? { frontFrame, poseFrame: frame, signal } : null;
    } catch (error) {
      // Stopping the camera rejects the capture in progress.
      if (!signal.aborted) {
        crashReporter.recordError(error);
        setProblem('capture_failed');
      }
      return null;
    } finally {
      isCapturingRef.current = false;
      setIsCapturing(false);
    }
  }

  /** Starts again from the front frame. `cause` becomes the `problem` that the member is told. */
  function discardFrames(cause) {
    abortControllerRef.current.abort();
    abortControllerRef.current = new AbortController();
    setFrames([]);
    setProblem(cause);
  }

  return { frameCount: frames.length, problem, isCapturing, captureNextFrame, discardFrames };
}

function useChallengeRenewal({ challenge, isPending, mutate: requestChallenge }, isEnabled) {
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const canRenew = isEnabled && !isPending && isForeground && isOnline;

  useEffect(() => {
    if (!canRenew) {
      return undefined;
    }
    const timer = setTimeout(() => requestChallenge(), challenge.renewalTime - Date.now());
    return () => clearTimeout(timer);
  }, [canRenew, challenge, requestChallenge]);
}

/** Takes the two frames that answer the challenge of `challengeRequest`, and uploads them. */
export function useSelfieCapture({ challengeRequest, allowFaceMatching }) {
  const { challenge } = challengeRequest;
  const cameraRef = useRef(null);
  const isForeground = useIsForeground();
  const [uploadProgress, setUploadProgress] = useState(0);
  const { frameCount, problem, isCapturing, captureNextFrame, discardFrames } =
    useCheckedFrames(cameraRef);
  const step = STEPS_BY_FRAME_COUNT[frameCount];
  // A new challenge can ask for the opposite pose, which a member who has turned away cannot read.
  useChallengeRenewal(challengeRequest, step === 'front' && !isCapturing);

  const upload = useUploadSelfie({
    onProgress: setUploadProgress,
    onError(error) {
      // After a transient error the frames are kept, so that the member can send them again.
      if (!error.isTransient) {
        discardFrames(error.code === 'challenge_expired' ? 'challenge_expired' : 'upload_refused');
        challengeRequest.mutate();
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
    pose: step === 'pose' ? challenge.pose : undefined,
    problem,
    isCapturing,
    isAwaitingChallenge: challengeRequest.isPending,
    isUploading: upload.isPending,
    uploadProgress,
    uploadError: step === 'upload' ? upload.error : null,
    captureFrame,
    retryUpload: () => upload.mutate(upload.variables),
  };
}
