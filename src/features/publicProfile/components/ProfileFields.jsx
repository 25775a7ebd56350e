import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAnswers } from '../hooks/useAnswers.js';
import { Section } from './Section.jsx';

const BACKGROUND_ICON_NAMES = {
  education: 'school-outline',
  languages: 'language-outline',
  origins: 'earth-outline',
  familyStatus: 'people-outline',
  childrenStatus: 'happy-outline',
  heightCm: 'resize-outline',
};

/** `isShared` marks an answer that the viewer also gave. */
function AnswerChip({ answer, isShared }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={[styles.chip, isShared && styles.sharedChip]}>
      {isShared && <Icon name="checkmark" size={16} />}
      <AppText
        variant="secondaryBold"
        color={isShared ? 'accent' : 'text'}
        aria-label={isShared ? t('discovery.fields.sharedAnswer', { answer }) : undefined}
        style={styles.answer}
      >
        {answer}
      </AppText>
    </View>
  );
}

/** A section with a chip for each answer of `profile` to `fields`. */
export function AnswerSection({ title, profile, fields }) {
  const { styles } = useTheme(createStyles);
  const answers = useAnswers(profile, fields);
  return (
    <Section title={title}>
      <View style={styles.chips}>
        {answers.map(({ key, label, isShared }) => (
          <AnswerChip key={key} answer={label} isShared={isShared} />
        ))}
      </View>
    </Section>
  );
}

function BackgroundRow({ iconName, field, answer }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <RowLayout
        iconName={iconName}
        overline={t(`profile.fields.${field}`)}
        label={answer}
        labelVariant="bodyBold"
      />
    </View>
  );
}

function OptionRow({ profile, field, iconName }) {
  const answer = useAnswers(profile, [field])
    .map(({ label }) => label)
    .join(', ');
  return answer === '' ? null : <BackgroundRow iconName={iconName} field={field} answer={answer} />;
}

export function BackgroundSection({ profile }) {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.sections.background')}>
      <BackgroundRow iconName="briefcase-outline" field="profession" answer={profile.profession} />
      {Object.entries(BACKGROUND_ICON_NAMES).map(([field, iconName]) => (
        <OptionRow key={field} profile={profile} field={field} iconName={iconName} />
      ))}
    </Section>
  );
}

const createStyles = colors => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.s, paddingTop: SPACING.s },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADII.control,
    backgroundColor: colors.fill,
  },
  sharedChip: { backgroundColor: colors.accentTint },
  answer: { flexShrink: 1 },
});
