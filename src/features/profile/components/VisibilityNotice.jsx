import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { Notice } from '../../../components/Notice.jsx';
import { TONES } from '../../../components/tones.js';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount, useUpdateAccount } from '../../account/api.js';
import { describeRejection } from '../describeRejection.js';
import { findHiddenReason } from '../findHiddenReason.js';

const REJECTED = { tone: 'destructive', iconName: 'alert-circle' };
const PENDING = { tone: 'warning', iconName: 'time' };
const NOTICES = {
  selfieMissing: { tone: 'warning', iconName: 'shield-half', screenName: 'Selfie' },
  selfieRejected: { ...REJECTED, screenName: 'Selfie', getItem: account => account.selfie },
  profileRejected: { ...REJECTED, screenName: 'EditProfile', getItem: account => account.profile },
  correctionNeeded: { ...REJECTED, screenName: 'EditProfile', getItem: account => account.profile },
  photosRejected: { ...REJECTED, screenName: 'EditPhotos', getItem: account => account.photos[0] },
  paused: { tone: 'warning', iconName: 'pause-circle' },
  selfiePending: PENDING,
  profilePending: PENDING,
  correctionPending: PENDING,
  photosPending: PENDING,
};

function CompactNotice({ hiddenReason, style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { tone, iconName, screenName = 'MyProfile' } = NOTICES[hiddenReason];
  const { backgroundColor, color } = TONES[tone];
  const summary = t(`profile.visibility.${hiddenReason}.summary`);
  return (
    <Touchable
      label={summary}
      onPress={() => navigation.navigate(screenName)}
      style={[styles.compactNotice, { backgroundColor: colors[backgroundColor] }, style]}
    >
      <Icon name={iconName} size={18} color={color} />
      <AppText variant="secondaryBold" color={color} style={styles.summary}>
        {summary}
      </AppText>
      <Icon name="chevron-forward" size={16} color={color} />
    </Touchable>
  );
}

function FullNotice({ hiddenReason, style }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const updateAccount = useUpdateAccount();
  const { tone, iconName, screenName, getItem } = NOTICES[hiddenReason];
  const rejectedItem = useAccount(account => getItem?.(account));
  const keyPrefix = `profile.visibility.${hiddenReason}`;
  const message = t(`${keyPrefix}.message`);

  function createAction() {
    if (hiddenReason === 'paused') {
      const resumeProfile = () => updateAccount.mutate({ isPaused: false });
      return { label: t('profile.resume.action'), onPress: resumeProfile };
    }
    const openScreen = () => navigation.navigate(screenName);
    return screenName && { label: t(`${keyPrefix}.action`), onPress: openScreen };
  }

  return (
    <Notice
      tone={tone}
      iconName={iconName}
      title={t(`${keyPrefix}.summary`)}
      message={rejectedItem?.rejectReason ? describeRejection(rejectedItem, message) : message}
      action={createAction()}
      style={style}
    />
  );
}

/**
 * Says why other members cannot find this member and what to do, or renders nothing.
 * @param {boolean} [props.isCompact] Shows one pressable line, for a tab other than My profile.
 */
export function VisibilityNotice({ isCompact, style }) {
  const hiddenReason = useAccount(findHiddenReason);
  const NoticeVariant = isCompact ? CompactNotice : FullNotice;
  return hiddenReason && <NoticeVariant hiddenReason={hiddenReason} style={style} />;
}

const styles = StyleSheet.create({
  compactNotice: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
  },
  summary: { flex: 1 },
});
