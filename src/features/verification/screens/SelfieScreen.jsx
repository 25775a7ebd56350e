import { useState } from 'react';
import { useAccount } from '../../account/api.js';
import { CameraAccess } from '../components/CameraAccess.jsx';
import { ReviewMethodChoice } from '../components/ReviewMethodChoice.jsx';
import { SelfieChallenge } from '../components/SelfieChallenge.jsx';
import { SelfieIntroduction } from '../components/SelfieIntroduction.jsx';
import { SelfieRejection } from '../components/SelfieRejection.jsx';
import { SelfieStatus } from '../components/SelfieStatus.jsx';

function SelfieAttempt({ followsRejection }) {
  const [hasStarted, setHasStarted] = useState(false);
  const [reviewMethod, setReviewMethod] = useState(null);

  if (!hasStarted) {
    const FirstStep = followsRejection ? SelfieRejection : SelfieIntroduction;
    return <FirstStep onContinue={() => setHasStarted(true)} />;
  }
  if (!reviewMethod) {
    return <ReviewMethodChoice onChoose={setReviewMethod} />;
  }
  return (
    <CameraAccess>
      <SelfieChallenge allowFaceMatching={reviewMethod === 'faceMatching'} />
    </CameraAccess>
  );
}

/** Follows the account's verification status, which the socket keeps current. */
export function SelfieScreen() {
  const status = useAccount(account => account.profile.verification);
  const selfieId = useAccount(account => account.selfie?.id);

  if (status === 'pending' || status === 'verified') {
    return <SelfieStatus status={status} />;
  }
  return <SelfieAttempt key={selfieId} followsRejection={status === 'rejected'} />;
}
