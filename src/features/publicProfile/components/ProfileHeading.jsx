import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { SPACING } from '../../../constants/theme.js';
import { ScoreRing } from './ScoreRing.jsx';

const MAX_SHORT_NAME_LENGTH = 9;

/** The name, age and score of `profile`. `children` render under the name. */
export function ProfileHeading({ profile, isOnCard, children }) {
  const { t } = useTranslation();
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <AppText
            role={isOnCard ? undefined : 'heading'}
            variant={profile.firstName.length > MAX_SHORT_NAME_LENGTH ? 'smallTitle' : 'title'}
            color={isOnCard ? 'onDark' : 'text'}
            style={styles.name}
          >
            {t('common.nameAndAge', { name: profile.firstName, age: profile.age })}
          </AppText>
          {profile.isVerified && (
            <View accessible role="img" aria-label={t('discovery.verified')}>
              <Icon name="shield-checkmark" color={isOnCard ? 'successOnDark' : 'success'} />
            </View>
          )}
        </View>
        {children}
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
