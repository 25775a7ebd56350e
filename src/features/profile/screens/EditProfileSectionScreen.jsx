import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { LocationEditor } from '../components/LocationEditor.jsx';
import { SectionEditor } from '../components/SectionEditor.jsx';

/** `route.params.section` is 'location' or a key of PROFILE_SECTIONS. */
export function EditProfileSectionScreen({ route }) {
  const { t } = useTranslation();
  const { section } = route.params;
  if (section !== 'location') {
    return <SectionEditor section={section} />;
  }
  return (
    <Screen>
      <ScreenHeader title={t('profile.sections.location')} gutter={SPACING.l} />
      <ScrollBody>
        <LocationEditor />
      </ScrollBody>
    </Screen>
  );
}
