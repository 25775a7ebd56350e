import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { Screen } from '../../../components/Screen.jsx';
import { ScreenHeader } from '../../../components/ScreenHeader.jsx';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton.jsx';
import { RADII, SPACING } from '../../../constants/theme.js';
import { useExportQuery } from '../api.js';
import { ExportDetails } from '../components/ExportDetails.jsx';

function ExportSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock style={styles.skeletonCard} />
      <SkeletonBlock style={styles.skeletonCard} />
    </Skeleton>
  );
}

export function DataExportScreen() {
  const { t } = useTranslation();
  const exportQuery = useExportQuery();
  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={t('settings.export.title')} />
      <QueryContent query={exportQuery} skeleton={<ExportSkeleton />}>
        {dataExport => <ExportDetails dataExport={dataExport} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.m, paddingHorizontal: SPACING.m, paddingTop: SPACING.s },
  skeletonCard: { height: 200, borderRadius: RADII.group },
});
