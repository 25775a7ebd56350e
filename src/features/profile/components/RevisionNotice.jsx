import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useDiscardRevision, useResubmitRevision } from '../api.js';
import { describeRejection } from '../describeRejection.js';
import { PROFILE_SECTIONS } from '../profileSections.js';

function findRejectedSection(rejectedFields) {
  const fieldNames = rejectedFields.map(field => field.split('.')[0]);
  return Object.keys(PROFILE_SECTIONS).find(section =>
    PROFILE_SECTIONS[section].fieldNames.some(name => fieldNames.includes(name)),
  );
}

function RejectionActions({ rejectedFields, onResubmit }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const section = findRejectedSection(rejectedFields);
  return (
    <View>
      {section && (
        <Button
          iconName="create-outline"
          label={t('profile.revision.correct')}
          onPress={() => navigation.navigate('EditProfileSection', { section })}
        />
      )}
      <Button variant="text" label={t('profile.revision.resubmit.action')} onPress={onResubmit} />
    </View>
  );
}

/** Confirms `action`, which is 'restore' or 'resubmit'. */
function RevisionSheet({ action, onClose }) {
  const { t } = useTranslation();
  const mutationsByAction = { restore: useDiscardRevision(), resubmit: useResubmitRevision() };
  const mutation = mutationsByAction[action];
  useOnSuccess(mutation.isSuccess, onClose);
  return (
    <ConfirmSheet
      title={t(`profile.revision.${action}.title`)}
      message={t(`profile.revision.${action}.message`)}
      confirmLabel={t(`profile.revision.${action}.confirm`)}
      isDestructive={action === 'restore'}
      isLoading={mutation.isPending}
      onConfirm={mutation.mutate}
      onClose={onClose}
    />
  );
}

function getRevisionType({ moderation, isHiddenByModerator }) {
  if (isHiddenByModerator) {
    return 'correction';
  }
  return moderation === 'approved' ? 'edit' : 'first';
}

/** Explains the pending or rejected revision of `profile`, and offers the approved text if any. */
export function RevisionNotice({ profile }) {
  const { t } = useTranslation();
  const [sheetAction, setSheetAction] = useState(null);
  const isRejected = profile.revisionStatus === 'rejected';
  const hasApprovedValues = profile.moderation === 'approved';
  const keyPrefix = `profile.revision.${getRevisionType(profile)}.${profile.revisionStatus}`;
  const message = t(`${keyPrefix}.message`);
  const restoreAction = {
    label: t('profile.revision.restore.action'),
    onPress: () => setSheetAction('restore'),
  };

  return (
    <>
      <Notice
        tone={isRejected ? 'destructive' : 'warning'}
        iconName={isRejected ? 'alert-circle' : 'time'}
        title={t(`${keyPrefix}.title`)}
        message={isRejected ? describeRejection(profile, message) : message}
        action={hasApprovedValues ? restoreAction : undefined}
      />
      {isRejected && (
        <RejectionActions
          rejectedFields={profile.rejectedFields}
          onResubmit={() => setSheetAction('resubmit')}
        />
      )}
      {sheetAction && <RevisionSheet action={sheetAction} onClose={() => setSheetAction(null)} />}
    </>
  );
}
