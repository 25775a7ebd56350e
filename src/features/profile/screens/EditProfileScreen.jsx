import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ScrollBody } from '../../../components/ScrollBody.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useAccount } from '../../account/api.js';
import { EditableCard } from '../components/EditableCard.jsx';
import { PhotosCard } from '../components/PhotosCard.jsx';
import { RevisionNotice } from '../components/RevisionNotice.jsx';
import { SectionAnswers } from '../components/SectionAnswers.jsx';
import { PROFILE_SECTIONS } from '../profileSections.js';

const EDITABLE_SECTIONS = { ...PROFILE_SECTIONS, location: { fieldNames: ['city'] } };

export function EditProfileScreen({ navigation }) {
  const { t } = useTranslation();
  const { profile, photos } = useAccount();

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('profile.menu.edit')} />
      <ScrollBody gutter={SPACING.m}>
        {profile.revisionStatus && <RevisionNotice profile={profile} />}
        <PhotosCard photos={photos} />
        {Object.entries(EDITABLE_SECTIONS).map(([section, { fieldNames }]) => (
          <EditableCard
            key={section}
            title={t(`profile.sections.${section}`)}
            onEdit={() => navigation.navigate('EditProfileSection', { section })}
          >
            <SectionAnswers profile={profile} fieldNames={fieldNames} />
          </EditableCard>
        ))}
      </ScrollBody>
    </Screen>
  );
}
