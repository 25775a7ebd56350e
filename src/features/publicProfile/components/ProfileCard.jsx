import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';
import { CARD_GAP, CHIP_GAP, getCardLayout } from '../cardLayout.js';
import { summarizePlans } from '../compatibility.js';
import { useAnswers } from '../hooks/useAnswers.js';
import { BlurBadge } from './BlurBadge.jsx';
import { CardQuotation } from './CardQuotation.jsx';
import { GuardianBadge } from './GuardianBadge.jsx';
import { ProfileHeading } from './ProfileHeading.jsx';
import { SuperLikeBadge } from './SuperLikeBadge.jsx';
import { TintedCaption } from './TintedCaption.jsx';
import { listAnsweredQuestions } from '@wiama/common/marriagePlans.js';
import { isProfilePreview } from '@wiama/common/profilePreview.js';

const CHIP_FIELDS = ['practiceLevel', 'marriageTimeline', 'familyStatus', 'prayer'];
// The card's share of the window, used until the first layout.
const ESTIMATED_HEIGHT_RATIO = 0.6;

/** Wraps badges of `badgeHeight`, and clips those beyond `rowCount` rows. */
function BadgeRows({ rowCount, badgeHeight, style, children }) {
  const { styles } = useTheme(createStyles);
  const maxHeight = rowCount * (badgeHeight + CHIP_GAP) - CHIP_GAP;
  return <View style={[styles.badges, { maxHeight }, style]}>{children}</View>;
}

function DetailText({ children }) {
  const { styles } = useTheme(createStyles);
  return (
    <AppText color="onDark" numberOfLines={1} style={styles.detail}>
      {children}
    </AppText>
  );
}

/** The city, with the profession before it or above it if `cardLayout` has room. */
function ProfessionAndCity({ profile: { profession, city }, cardLayout }) {
  const { styles } = useTheme(createStyles);
  if (cardLayout.hasInlineProfession) {
    return (
      <View style={styles.details}>
        <DetailText>{profession}</DetailText>
        <View style={styles.separator} />
        <DetailText>{city}</DetailText>
      </View>
    );
  }
  return (
    <>
      {cardLayout.hasProfessionLine && <DetailText>{profession}</DetailText>}
      <DetailText>{city}</DetailText>
    </>
  );
}

function describePlans(t, viewerProfile, profile) {
  const { marriagePlans } = profile;
  if (isProfilePreview(profile) || listAnsweredQuestions(marriagePlans).length === 0) {
    return null;
  }
  const summary = summarizePlans(t, viewerProfile.marriagePlans, marriagePlans);
  return summary ? t('discovery.card.plans', { summary }) : t('discovery.card.comparePlans');
}

function PlansRow({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const viewerProfile = useAccount(account => account.profile);
  const description = describePlans(t, viewerProfile, profile);
  return (
    <View style={styles.plans}>
      <Icon name={description ? 'home' : 'person'} size={16} color="onDark" />
      <AppText variant="secondaryBold" color="onDark" numberOfLines={1} style={styles.plansText}>
        {description ?? t('discovery.card.openProfile')}
      </AppText>
      <Icon name="chevron-forward" size={16} color="onDark" />
    </View>
  );
}

/** A Discover card, which fills its parent and shows as much of `profile` as fits. */
export const ProfileCard = memo(function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const [height, setHeight] = useState(windowHeight * ESTIMATED_HEIGHT_RATIO);
  const answers = useAnswers(profile, CHIP_FIELDS);
  const cardLayout = getCardLayout(profile, { height, fontScale });
  const { quotationVariant, quotationLineCount, chipRowCount, hasPlans, badgeHeight } = cardLayout;
  const badgeStyle = [styles.badge, { height: badgeHeight }];

  function storeHeight({ nativeEvent: { layout } }) {
    // A hidden screen can report a height of 0.
    if (layout.height > 0) {
      setHeight(layout.height);
    }
  }

  return (
    <MemberPhoto photo={profile.photos[0]} style={styles.photo}>
      <View onLayout={storeHeight} style={styles.content}>
        <TintedCaption userId={profile.userId} fadeRatio={0.5} style={styles.caption}>
          {cardLayout.hasSuperLike && <SuperLikeBadge />}
          {quotationLineCount > 0 && (
            <CardQuotation
              profile={profile}
              variant={quotationVariant}
              lineCount={quotationLineCount}
            />
          )}
          <ProfileHeading profile={profile}>
            <ProfessionAndCity profile={profile} cardLayout={cardLayout} />
          </ProfileHeading>
          {chipRowCount > 0 && (
            <BadgeRows rowCount={chipRowCount} badgeHeight={badgeHeight}>
              {profile.isGuardianInvolved && (
                <GuardianBadge tone="lightSuccess" style={badgeStyle} />
              )}
              {answers.map(({ key, label, isShared }) => (
                <Badge
                  key={key}
                  label={label}
                  iconName={isShared && 'checkmark'}
                  tone={isShared ? 'light' : 'lightOverlay'}
                  numberOfLines={1}
                  style={badgeStyle}
                />
              ))}
            </BadgeRows>
          )}
          {hasPlans && <PlansRow profile={profile} />}
        </TintedCaption>
        <BadgeRows rowCount={1} badgeHeight={badgeHeight} style={styles.topBadges}>
          {profile.distanceKm !== null && (
            <Badge
              tone="darkOverlay"
              iconName="location"
              label={t('discovery.distanceBadge', { distance: profile.distanceKm })}
              style={badgeStyle}
            />
          )}
          <BlurBadge />
        </BadgeRows>
      </View>
    </MemberPhoto>
  );
});

const createStyles = colors => ({
  photo: { flex: 1, borderRadius: RADII.card },
  content: { flex: 1, justifyContent: 'flex-end' },
  caption: { gap: CARD_GAP, padding: SPACING.m, paddingTop: 0 },
  details: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 1 },
  detail: { flexShrink: 1 },
  separator: { width: 3, height: 3, borderRadius: RADII.pill, backgroundColor: colors.onDark },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: CHIP_GAP, overflow: 'hidden' },
  badge: { maxWidth: '100%', paddingVertical: 0 },
  topBadges: {
    position: 'absolute',
    top: SPACING.m,
    start: SPACING.m,
    end: SPACING.m,
    justifyContent: 'space-between',
  },
  plans: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.s,
    paddingTop: CARD_GAP - 1,
    borderTopWidth: 1,
    borderColor: colors.lightOverlay,
  },
  plansText: { flex: 1 },
});
