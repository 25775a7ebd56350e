import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { ReportSheet } from '../../safety/components/ReportSheet.jsx';
import { useProfile } from '../api.js';
import { PhotoViewer } from '../components/PhotoViewer.jsx';
import { ProfileQueryContent } from '../components/ProfileQueryContent.jsx';
import { PublicProfileSkeleton } from '../components/PublicProfile.jsx';
import { useMemberScreenCloser } from '../hooks/useMemberScreenCloser.js';

function MemberPhotos({ userId, photoIndex, onReport }) {
  const { t } = useTranslation();
  const query = useProfile(userId);

  if (query.data?.photos.length > 0) {
    return (
      <Screen isDark backgroundColor="darkSurface">
        <PhotoViewer
          profile={query.data}
          initialIndex={photoIndex}
          onReport={refId => onReport({ member: query.data, refId })}
        />
      </Screen>
    );
  }
  return (
    <Screen>
      <ScreenHeader title={t('discovery.photos.title')} />
      <ProfileQueryContent query={query} skeleton={<PublicProfileSkeleton />}>
        {() => (
          <EmptyState
            iconName="images-outline"
            title={t('discovery.photos.emptyTitle')}
            message={t('discovery.photos.emptyMessage')}
          />
        )}
      </ProfileQueryContent>
    </Screen>
  );
}

export function PhotoViewerScreen({ route }) {
  const { userId, photoIndex } = route.params;
  const [report, setReport] = useState(null);
  useMemberScreenCloser(userId, { hasOpenSheet: report !== null });
  return (
    <>
      <MemberPhotos userId={userId} photoIndex={photoIndex} onReport={setReport} />
      {report && <ReportSheet {...report} context="photo" onClose={() => setReport(null)} />}
    </>
  );
}
