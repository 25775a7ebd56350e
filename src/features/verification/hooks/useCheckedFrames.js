import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../services/ServicesProvider.jsx';
import { findFrameProblem } from '../findFrameProblem.js';

/**
 * Captures frames with `cameraRef`, and keeps those that pass the on-device check: first the front
 * frame, then the pose frame. The file of a refused frame is deleted at once, and the others at
 * `discardFrames` or on unmount.
 */
export function useCheckedFrames(cameraRef) {
  const { camera, crashReporter, faceDetector, haptics } = useServices();
  const [frames, setFrames] = useState([]);
  const [problem, setProblem] = useState(null);
  const [isCapturing, setIsCapturing] = useState(false);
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
    const { signal } = abortControllerRef.current;
    const [frontFrame] = frames;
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
