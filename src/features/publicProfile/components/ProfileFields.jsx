import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useTheme } from '../../../theme/useTheme.js';
import { useAccount } from '../../account/api.js';

const BACKGROUND_ICON_NAMES = {
  education: 'school-outline',
  languages: 'language-outline',
  origins: 'earth-outline',
  familyStatus: 'people-outline',
};

function Section({ title, style, children }) {
  return (
    <View>
      <AppText role="heading" variant="bodyBold">
        {title}
      </AppText>
      <View style={style}>{children}</View>
    </View>
  );
}

/** `isShared` marks an answer that the viewer also gave. */
function AnswerChip({ answer, isShared }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  return (
    <View style={[styles.chip, isShared && styles.sharedChip]}>
      {isShared && <Icon name="checkmark" size={16} />}
      <AppText
        variant="secondary"
        color={isShared ? 'accent' : 'text'}
        aria-label={isShared ? t('discovery.fields.sharedAnswer', { answer }) : undefined}
        style={styles.answer}
      >
        {answer}
      </AppText>
    </View>
  );
}

/** Every answer of `profile` that its heading and bio do not show. */
export function ProfileFields({ profile }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const { getOptionLabel } = useOptions();
  const viewerProfile = useAccount(account => account.profile);
  const isOwnProfile = viewerProfile.userId === profile.userId;

  const isShared = (field, value) => !isOwnProfile && [viewerProfile[field]].flat().includes(value);
  const formatField = field =>
    [profile[field]]
      .flat()
      .map(value => getOptionLabel(field, value, profile.gender))
      .join(', ');
  const faithAnswers = {
    practiceLevel: formatField('practiceLevel'),
    prayer: t(`discovery.fields.prayer.${profile.prayer}`),
    diet: t(`discovery.fields.diet.${profile.diet}`),
    marriageTimeline: t(`discovery.fields.marriageTimeline.${profile.marriageTimeline}`),
  };

  return (
    <>
      <Section title={t('profile.sections.faith')} style={styles.chips}>
        {Object.entries(faithAnswers).map(([field, answer]) => (
          <AnswerChip key={field} answer={answer} isShared={isShared(field, profile[field])} />
        ))}
      </Section>
      <Section title={t('discovery.sections.priorities')} style={styles.chips}>
        {profile.priorities.map(priority => (
          <AnswerChip
            key={priority}
            answer={getOptionLabel('priorities', priority)}
            isShared={isShared('priorities', priority)}
          />
        ))}
      </Section>
      <Section title={t('profile.sections.background')}>
        <RowLayout
          iconName="briefcase-outline"
          label={profile.profession}
          description={t('profile.fields.profession')}
        />
        {Object.entries(BACKGROUND_ICON_NAMES).map(([field, iconName]) => (
          <RowLayout
            key={field}
            iconName={iconName}
            label={formatField(field) || t('profile.edit.noAnswer')}
            description={t(`profile.fields.${field}`)}
          />
        ))}
      </Section>
    </>
  );
}

const createStyles = colors => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.s,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xs,
  },
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.s,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  sharedChip: { borderColor: colors.accentTintStrong, backgroundColor: colors.accentTint },
  answer: { flexShrink: 1 },
});
