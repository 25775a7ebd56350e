import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText, getLineHeight } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { DoubleTapGuard } from '../../../components/DoubleTapGuard.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { MemberText } from '../../../components/MemberText.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useIsLargeText } from '../../../theme/useIsLargeText.js';
import { useTheme } from '../../../theme/useTheme.js';
import { NameAndAge } from '../../publicProfile/components/NameAndAge.jsx';
import { TintedCaption } from '../../publicProfile/components/TintedCaption.jsx';
import { findQuotation, getQuotationTitleKey } from '../../publicProfile/quotation.js';
import { tileStyles } from './tileStyles.js';

const ACTIONS = [
  { action: 'pass', iconName: 'close', color: 'pass', backgroundColor: 'fill' },
  { action: 'like', iconName: 'heart', color: 'onFill', backgroundColor: 'accentFill' },
];

// The space for the quotation, which holds three lines at the default text size.
const QUOTATION_HEIGHT = 68;

function ProfileSummary({ profile, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const { userId, firstName, age, profession, city, score, photos, hasSuperLikedViewer } = profile;
  const priorities = profile.priorities.map(priority => t(`options.priorities.${priority}`));
  const quotation = findQuotation(profile);
  const quotationTitle = t(getQuotationTitleKey(quotation));
  const quotationText = quotation?.answer ?? priorities.join(', ');
  const label = t('likes.profileLabel', {
    context: hasSuperLikedViewer ? 'superLike' : undefined,
    nameAndAge: t('common.nameAndAge', { name: firstName, age }),
    profession,
    city,
    score,
  });

  return (
    <Touchable
      label={label}
      accessibilityHint={`${quotationTitle}, ${quotationText}`}
      onPress={onPress}
    >
      <MemberPhoto photo={photos[0]} style={[tileStyles.tile, styles.photo]}>
        <TintedCaption userId={userId} fadeRatio={1} style={styles.caption}>
          {!isLargeText && (
            <AppText variant="caption" color="onDarkSecondary" numberOfLines={1}>
              {quotationTitle}
            </AppText>
          )}
          <MemberText
            variant="secondaryBold"
            color="onDark"
            numberOfLines={Math.floor(QUOTATION_HEIGHT / getLineHeight('secondaryBold', fontScale))}
            style={styles.quotation}
          >
            {quotationText}
          </MemberText>
          <NameAndAge profile={profile} variant="bodyBold" />
          <AppText variant="caption" color="onDarkSecondary" numberOfLines={1}>
            {t('discovery.history.details', { profession, city })}
          </AppText>
        </TintedCaption>
        <View style={styles.badges}>
          <Badge tone="light" label={t('discovery.percentage', { score })} />
          {hasSuperLikedViewer && (
            <View style={styles.star}>
              <Icon name="star" size={16} color="onFill" />
            </View>
          )}
        </View>
      </MemberPhoto>
    </Touchable>
  );
}

/** A member who liked the viewer. Its buttons call `onSwipe('pass')` and `onSwipe('like')`. */
export function LikeTile({ profile, isSwipeDisabled, onOpen, onSwipe }) {
  const { t } = useTranslation();
  const { colors, styles } = useTheme(createStyles);
  const isFocused = useIsFocused();
  return (
    <View style={tileStyles.cell}>
      <ProfileSummary profile={profile} onPress={onOpen} />
      <View style={styles.actions}>
        {ACTIONS.map(({ action, iconName, color, backgroundColor }) => (
          <Touchable
            key={action}
            label={t(`likes.actions.${action}`, { name: profile.firstName })}
            isDisabled={isSwipeDisabled}
            onPress={() => onSwipe(action)}
            style={[styles.action, { backgroundColor: colors[backgroundColor] }]}
          >
            <Icon name={iconName} color={color} />
          </Touchable>
        ))}
        {isFocused && <DoubleTapGuard />}
      </View>
    </View>
  );
}

const createStyles = colors => ({
  photo: { justifyContent: 'flex-end' },
  badges: {
    position: 'absolute',
    top: 0,
    start: 0,
    end: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.s + 2,
  },
  star: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.superLikeFill,
  },
  caption: { padding: SPACING.sm, paddingEnd: SPACING.s, paddingTop: SPACING.xs },
  quotation: { marginBottom: SPACING.xs + 2 },
  actions: { flexDirection: 'row', gap: SPACING.s, marginTop: SPACING.s, marginBottom: SPACING.s },
  action: {
    flex: 1,
    height: SIZES.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.control,
  },
});
