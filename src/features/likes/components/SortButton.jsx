import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../../components/AppText.jsx';
import { Icon } from '../../../components/Icon.jsx';
import { RadioSheet } from '../../../components/sheets/RadioSheet.jsx';
import { Touchable } from '../../../components/Touchable.jsx';
import { RADII, SIZES, SPACING } from '../../../constants/theme.js';
import { useTheme } from '../../../theme/useTheme.js';
import { LIKE_SORT_ORDERS } from '@wiama/common/enums.js';

const ICON_NAMES = { newest: 'time-outline', score: 'heart-outline' };
// Larger text would leave no room for the screen's title.
const MAX_FONT_SCALE = 1.3;

/** Shows `sort`, one of LIKE_SORT_ORDERS, and opens the sheet that changes it. */
export function SortButton({ sort, onChange }) {
  const { t } = useTranslation();
  const { styles } = useTheme(createStyles);
  const [isOpen, setIsOpen] = useState(false);
  const order = t(`likes.sort.${sort}`);
  const options = LIKE_SORT_ORDERS.map(value => ({
    value,
    iconName: ICON_NAMES[value],
    label: t(`likes.sort.${value}`),
  }));

  function selectSort(value) {
    onChange(value);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable
        label={t('likes.sort.label', { order })}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Icon name="swap-vertical" size={16} />
        <AppText variant="secondaryBold" color="accent" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {order}
        </AppText>
      </Touchable>
      {isOpen && (
        <RadioSheet
          title={t('likes.sort.title')}
          options={options}
          selectedValue={sort}
          onSelect={selectSort}
          onClose={() => setIsOpen(false)}
        >
          <AppText color="textSecondary">{t('likes.sort.description')}</AppText>
        </RadioSheet>
      )}
    </>
  );
}

const createStyles = colors => ({
  button: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentTint,
  },
});
