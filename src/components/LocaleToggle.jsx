import { useTranslation } from 'react-i18next';
import { changeLocale } from '../i18n/i18n.js';
import { SegmentedControl } from './SegmentedControl.jsx';
import { LOCALES } from '@wiama/common/enums.js';

/** Switches the app's language. Its props go to SegmentedControl. */
export function LocaleToggle(props) {
  const { t, i18n } = useTranslation();
  const options = LOCALES.map(value => ({
    value,
    label: value.toUpperCase(),
    accessibleLabel: t(`options.locale.${value}`),
  }));
  return (
    <SegmentedControl options={options} value={i18n.language} onChange={changeLocale} {...props} />
  );
}
