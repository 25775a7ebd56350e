import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon.jsx';
import { SPACING } from '../../../constants/theme.js';
import { NameAndAge } from './NameAndAge.jsx';
import { ScoreRing } from './ScoreRing.jsx';

const NAME_VARIANTS = [
  { variant: 'title', maxLength: 8 },
  { variant: 'smallTitle', maxLength: 11 },
  { variant: 'quotation', maxLength: Infinity },
];

/** The name, age and score of `profile`, in white. `children` render under the name. */
export function ProfileHeading({ profile, nameRole, children }) {
  const { t } = useTranslation();
  const { variant } = NAME_VARIANTS.find(({ maxLength }) => profile.firstName.length <= maxLength);
  return (
    <View style={styles.heading}>
      <View style={styles.texts}>
        <View style={styles.nameRow}>
          <NameAndAge profile={profile} variant={variant} role={nameRole} />
          {profile.isVerified && (
            <View accessible role="img" aria-label={t('discovery.verified')}>
              <Icon name="shield-checkmark" size={20} color="successOnDark" />
            </View>
          )}
        </View>
        {children}
      </View>
      {profile.score !== null && <ScoreRing score={profile.score} />}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.s },
  texts: { flex: 1 },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs + 2 },
});
