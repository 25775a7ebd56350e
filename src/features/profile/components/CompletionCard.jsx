import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { ListGroup } from '../../../components/lists/ListGroup.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { countOptionalAnswers } from '../answerCounts.js';

const ROWS_BY_PART = {
  prompts: { section: 'prompts', iconName: 'chatbox-ellipses-outline' },
  marriagePlans: { section: 'marriagePlans', iconName: 'home-outline' },
  bio: { section: 'background', iconName: 'reader-outline' },
  facts: { section: 'facts', iconName: 'id-card-outline' },
};

/** Lists the optional parts that `profile` has left to add, or renders nothing. */
export function CompletionCard({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const navigation = useNavigation();
  const parts = countOptionalAnswers(profile);
  const incompleteParts = parts.filter(({ current, total }) => current < total);
  const progress = parts.reduce((sum, part) => sum + part.current / part.total, 0) / parts.length;

  function renderRow({ name, current, total }) {
    const { section, iconName } = ROWS_BY_PART[name];
    return (
      <ListRow
        key={name}
        iconName={iconName}
        label={t(`profile.completion.parts.${name}`)}
        value={total > 1 && t('common.countOfTotal', { current, total })}
        onPress={() => navigation.navigate('EditProfileSection', { section })}
      />
    );
  }

  if (incompleteParts.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyBold">
          {t('profile.completion.title')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t('profile.completion.message')}
        </AppText>
        <View aria-hidden style={styles.track}>
          <View style={[styles.bar, { width: `${100 * progress}%` }]} />
        </View>
      </View>
      {incompleteParts.map(renderRow)}
    </ListGroup>
  );
}

const createStyles = colors => ({
  header: { gap: 2, paddingVertical: SPACING.m },
  track: { marginTop: SPACING.s + 2, borderRadius: RADII.pill, backgroundColor: colors.border },
  bar: { height: 6, borderRadius: RADII.pill, backgroundColor: colors.accentBright },
});
