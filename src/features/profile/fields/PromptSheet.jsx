import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components/sheets/MenuSheet.jsx';
import { PROMPT_IDS } from '@wiama/common/enums.js';

const ICON_NAMES = {
  friday_at_home: 'home-outline',
  when_we_disagree: 'chatbubbles-outline',
  daily_faith: 'sunny-outline',
  good_marriage: 'heart-outline',
  showing_care: 'gift-outline',
  family_lesson: 'people-outline',
  friends_say: 'happy-outline',
  working_on: 'leaf-outline',
  in_ten_years: 'telescope-outline',
  ramadan_together: 'moon-outline',
  small_joy: 'cafe-outline',
  admired_quality: 'sparkles-outline',
};

/** Lists the prompts that are not among `usedPromptIds`. */
export function PromptSheet({ usedPromptIds, onSelect, onClose }) {
  const { t } = useTranslation();
  const items = PROMPT_IDS.filter(promptId => !usedPromptIds.includes(promptId)).map(promptId => ({
    iconName: ICON_NAMES[promptId],
    label: t(`profile.fields.prompts.${promptId}`),
    onPress: () => onSelect(promptId),
  }));
  return <MenuSheet title={t('profile.prompts.choose')} items={items} onClose={onClose} />;
}
