import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { Button } from '../../../components/Button.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RowLayout } from '../../../components/lists/RowLayout.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { SelfieLayout } from './SelfieLayout.jsx';

const ICON_NAMES_BY_METHOD = { faceMatching: 'flash-outline', moderatorOnly: 'person-outline' };

function ReviewMethodCard({ method, isSelected, onPress }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const label = t(`verification.reviewMethod.${method}.label`);
  const description = t(`verification.reviewMethod.${method}.description`);
  return (
    <Touchable
      role="radio"
      // The description is the text of the consent, so it cannot be an optional hint.
      label={`${label}. ${description}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <RowLayout iconName={ICON_NAMES_BY_METHOD[method]} label={label} labelVariant="bodyBold">
        <Icon
          name={isSelected ? 'radio-button-on' : 'radio-button-off'}
          size={24}
          color={isSelected ? 'accent' : 'borderStrong'}
        />
      </RowLayout>
      <AppText variant="secondary" color="textSecondary">
        {description}
      </AppText>
    </Touchable>
  );
}

/** Calls `onChoose` with 'faceMatching' or 'moderatorOnly'. Consent is never preselected. */
export function ReviewMethodChoice({ onChoose }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [selectedMethod, setSelectedMethod] = useState(null);
  const title = t('verification.reviewMethod.title');
  return (
    <SelfieLayout>
      <ScrollBody
        footer={
          <Button
            label={t('verification.reviewMethod.submit')}
            iconName="camera"
            isDisabled={!selectedMethod}
            onPress={() => onChoose(selectedMethod)}
          />
        }
      >
        <View style={styles.heading}>
          <AppText role="heading" variant="title">
            {title}
          </AppText>
          <AppText color="textSecondary">{t('verification.reviewMethod.message')}</AppText>
        </View>
        <View role="radiogroup" aria-label={title} style={styles.cards}>
          {Object.keys(ICON_NAMES_BY_METHOD).map(method => (
            <ReviewMethodCard
              key={method}
              method={method}
              isSelected={method === selectedMethod}
              onPress={() => setSelectedMethod(method)}
            />
          ))}
        </View>
      </ScrollBody>
    </SelfieLayout>
  );
}

const createStyles = colors => ({
  heading: { gap: SPACING.xs },
  cards: { gap: SPACING.sm },
  card: {
    paddingHorizontal: SPACING.m,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.m,
    borderRadius: RADII.group,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentTint },
});
