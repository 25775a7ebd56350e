import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { COLORS, SPACING } from '../../../constants/theme.js';
import { ScoreRing } from './ScoreRing.jsx';

/** The name, age, `details` and score of `profile`. On a card, the text is white and truncated. */
export function ProfileHeading({ profile, details, isOnCard }) {
  const { t } = useTranslation();
  const maxLineCount = isOnCard ? 2 : undefined;
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText
            role={isOnCard ? undefined : 'heading'}
            variant="title"
            color={isOnCard ? COLORS.white : COLORS.text}
            numberOfLines={maxLineCount}
            style={styles.name}
          >
            {t('common.nameAndAge', { name: profile.firstName, age: profile.age })}
          </AppText>
          {profile.isVerified && (
            <View accessible role="img" aria-label={t('discovery.verified')}>
              <Icon
                name="shield-checkmark"
                color={isOnCard ? COLORS.successOnDark : COLORS.success}
              />
            </View>
          )}
        </View>
        <AppText
          variant={isOnCard ? 'body' : 'secondary'}
          color={isOnCard ? COLORS.white : COLORS.textSecondary}
          numberOfLines={maxLineCount}
        >
          {details.join(' · ')}
        </AppText>
      </View>
      {profile.score !== null && <ScoreRing score={profile.score} isOnDark={isOnCard} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  name: { flexShrink: 1 },
});
