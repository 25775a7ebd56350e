import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Badge } from '../../../components/Badge.jsx';
import { Gradient } from '../../../components/Gradient.jsx';
import { MemberPhoto } from '../../../components/MemberPhoto.jsx';
import { GRADIENTS, RADII, SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { listHighlightKeys } from '../../publicProfile/compatibility.js';
import { BlurBadge } from '../../publicProfile/components/BlurBadge.jsx';
import { ProfileHeading } from '../../publicProfile/components/ProfileHeading.jsx';

// The shade starts this far above the text, so that it is dark enough at the first line.
const SHADE_EXTENSION = 150;
const DETAIL_SEPARATOR = '\u00A0· ';

/** The content of a Discover card. The enclosing control has its accessible name. */
export const ProfileCard = memo(function ProfileCard({ profile }) {
  const { t } = useTranslation();
  const viewerPriorities = useAccount(account => account.profile.priorities);

  return (
    <MemberPhoto photo={profile.photos[0]} style={styles.photo}>
      <View aria-hidden style={styles.content}>
        <View style={[styles.badges, styles.topBadges]}>
          <Badge
            tone="darkOverlay"
            iconName="location"
            label={t('discovery.distanceBadge', { distance: profile.distanceKm })}
          />
          <BlurBadge />
        </View>
        <View style={styles.summary}>
          <Gradient isVertical colors={GRADIENTS.cardShade} style={styles.shade} />
          {profile.hasSuperLikedViewer && (
            <View style={styles.badges}>
              <Badge tone="superLike" iconName="star" label={t('discovery.sentSuperLike')} />
            </View>
          )}
          <ProfileHeading isOnCard profile={profile}>
            <View style={styles.details}>
              <AppText color="onDark" numberOfLines={1} style={styles.profession}>
                {profile.profession}
              </AppText>
              <AppText color="onDark" numberOfLines={1} style={styles.city}>
                {DETAIL_SEPARATOR + profile.city}
              </AppText>
            </View>
          </ProfileHeading>
          <View style={styles.badges}>
            {listHighlightKeys(profile, viewerPriorities).map(key => (
              <Badge key={key} tone="lightOverlay" label={t(key)} />
            ))}
          </View>
        </View>
      </View>
    </MemberPhoto>
  );
});

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: RADII.card },
  content: { flex: 1, justifyContent: 'flex-end' },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs + 2 },
  topBadges: {
    zIndex: 1,
    justifyContent: 'space-between',
    marginBottom: 'auto',
    padding: SPACING.m,
  },
  summary: { gap: SPACING.s, padding: SPACING.m },
  details: { flexDirection: 'row' },
  profession: { flexShrink: 1 },
  city: { maxWidth: '60%', flexShrink: 0 },
  shade: { top: -SHADE_EXTENSION },
});
