import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RadioRow } from '../../../components/lists/RadioRow.jsx';
import { SwitchRow } from '../../../components/lists/SwitchRow.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { ConfirmSheet } from '../../../components/sheets/ConfirmSheet.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useOnSuccess } from '../../../services/http/useOnSuccess.js';
import { useScreenLock } from '../../../services/screenLock.jsx';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount, useUpdateAccount } from '../../account/api.js';
import { AppLockRow } from '../components/AppLockRow.jsx';
import { usePhotoAudience } from '../hooks/usePhotoAudience.js';
import { PHOTO_ACCESS_MODES } from '@wiama/common/enums.js';

/** The radio rows of `options`. `name` is the key of their texts in `privacy`. */
function ChoiceGroup({ name, options, selectedOption, onChange }) {
  const { t } = useTranslation(undefined, { keyPrefix: `privacy.${name}` });
  return (
    <View role="radiogroup" aria-label={t('title')}>
      <ListGroup title={t('title')} footnote={t('footnote')}>
        {options.map(option => (
          <RadioRow
            key={option}
            label={t(`${option}.label`)}
            labelVariant="bodyBold"
            description={t(`${option}.description`)}
            isSelected={option === selectedOption}
            onPress={() => option !== selectedOption && onChange(option)}
          />
        ))}
      </ListGroup>
    </View>
  );
}

/** Being seen cannot be undone, so leaving incognito needs a confirmation. */
function LeaveIncognitoSheet({ onClose }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.leaveIncognito' });
  const updateAccount = useUpdateAccount();
  useOnSuccess(updateAccount.isSuccess, onClose);
  return (
    <ConfirmSheet
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      isLoading={updateAccount.isPending}
      onConfirm={() => updateAccount.mutate({ isIncognito: false })}
      onClose={onClose}
    />
  );
}

function PhotoAudienceRow() {
  const { t } = useTranslation(undefined, { keyPrefix: 'privacy.audience' });
  const navigation = useNavigation();
  const { data: audience } = usePhotoAudience();
  return (
    <ListRow
      iconName="eye-outline"
      label={t('label')}
      labelVariant="bodyBold"
      description={audience && t('matchCount', { count: audience.revealedChats.length })}
      onPress={() => navigation.navigate('PhotoAudience')}
    />
  );
}

export function PrivacyScreen() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { user, profile } = useAccount();
  const { mutate: updateAccount, isPending, variables: changes } = useUpdateAccount();
  const [isLeavingIncognito, setIsLeavingIncognito] = useState(false);
  const controls = isPending ? { ...user, ...changes } : user;
  // The member must not leave, and perhaps send a photo, before a choice is stored.
  useScreenLock(isPending);

  function changeVisibility(option) {
    if (option === 'incognito') {
      updateAccount({ isIncognito: true });
    } else {
      setIsLeavingIncognito(true);
    }
  }

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('privacy.title')}>
        {isPending && <ActivityIndicator aria-label={t('privacy.saving')} color={colors.accent} />}
      </ScreenHeader>
      <ScrollBody gutter={SPACING.m}>
        <ChoiceGroup
          name="visibility"
          options={['nearby', 'incognito']}
          selectedOption={controls.isIncognito ? 'incognito' : 'nearby'}
          onChange={changeVisibility}
        />
        <ChoiceGroup
          name="photoAccessMode"
          options={PHOTO_ACCESS_MODES}
          selectedOption={controls.photoAccessMode}
          onChange={photoAccessMode => updateAccount({ photoAccessMode })}
        />
        <ListGroup title={t('privacy.moreProtection')}>
          {(profile.gender === 'female' || user.requiresFemaleModerator) && (
            <SwitchRow
              iconName="woman-outline"
              label={t('privacy.femaleModerator.label')}
              labelVariant="bodyBold"
              description={t('privacy.femaleModerator.description')}
              value={controls.requiresFemaleModerator}
              onChange={requiresFemaleModerator => updateAccount({ requiresFemaleModerator })}
            />
          )}
          <AppLockRow />
          {user.status === 'active' && <PhotoAudienceRow />}
        </ListGroup>
      </ScrollBody>
      {isLeavingIncognito && <LeaveIncognitoSheet onClose={() => setIsLeavingIncognito(false)} />}
    </Screen>
  );
}
