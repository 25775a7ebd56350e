import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { TextField } from '../../../components/fields/TextField.jsx';
import { LegalLinks } from '../../../components/LegalLinks.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useIsOnline } from '../../../services/deviceStatus.js';
import { useFormSubmission } from '../../../services/http/useFormSubmission.js';
import { useAccount, useIsGuardianOnly } from '../../account/api.js';
import { useDeleteAccount } from '../api.js';
import { isSamePhrase } from '../isSamePhrase.js';

export function DeleteAccountScreen() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const status = useAccount(account => account.user.status);
  const isGuardianOnly = useIsGuardianOnly();
  const deleteAccount = useDeleteAccount();
  const [typedPhrase, setTypedPhrase] = useState('');
  const [isTouched, setIsTouched] = useState(false);

  const phrase = t('settings.deletion.phrase');
  const isConfirmed = isSamePhrase(typedPhrase, phrase);
  const submitDeletion = () => isConfirmed && deleteAccount.mutate();
  useFormSubmission(deleteAccount, submitDeletion);

  return (
    <Screen>
      <ScreenHeader title={t('settings.deletion.title')} gutter={SPACING.l} />
      <ScrollBody
        footer={
          <Button
            variant="destructive"
            label={t('settings.deletion.submit')}
            isLoading={deleteAccount.isPending}
            isDisabled={!isConfirmed || !isOnline}
            onPress={submitDeletion}
          />
        }
      >
        <AppText color="textSecondary">{t(`settings.deletion.introduction.${status}`)}</AppText>
        <View>
          <RowLayout
            iconName="eye-off-outline"
            label={t('settings.deletion.hidden', {
              context: isGuardianOnly ? 'guardian' : undefined,
            })}
          />
          <RowLayout iconName="trash-outline" label={t('settings.deletion.purged')} />
        </View>
        {!isGuardianOnly && (
          <Notice iconName="card" message={t('settings.deletion.subscription')} />
        )}
        <TextField
          label={t('settings.deletion.prompt', { phrase })}
          errorCode={isTouched && typedPhrase && !isConfirmed ? 'invalid' : undefined}
          value={typedPhrase}
          onChange={setTypedPhrase}
          onBlur={() => setIsTouched(true)}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <LegalLinks documents={['account-deletion']} />
      </ScrollBody>
    </Screen>
  );
}
