import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { COLORS, SPACING } from '../../constants/theme.js';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { EmptyState } from '../EmptyState.jsx';
import { QueryContent } from '../QueryContent.jsx';
import { Screen } from '../Screen.jsx';
import { ScreenHeader } from '../ScreenHeader.jsx';
import { ListSkeleton } from '../Skeleton.jsx';

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) {
    return <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />;
  }
  if (query.isFetchNextPageError) {
    return (
      <Button label={t('common.retry')} variant="text" onPress={() => query.fetchNextPage()} />
    );
  }
  return null;
}

/**
 * A screen that lists the rows of a usePagedList `query` under `introduction`.
 * @param {object} props.emptyState The props of the EmptyState shown when there is no row.
 */
export function PagedListScreen(props) {
  const { title, introduction, emptyState, query, getRowKey, renderRow, children } = props;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderList(rows) {
    if (rows.length === 0) {
      return <EmptyState {...emptyState} />;
    }
    return (
      <FlatList
        testID="paged-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={loadNextPage}
        ListHeaderComponent={
          <AppText variant="secondary" color={COLORS.textSecondary} style={styles.introduction}>
            {introduction}
          </AppText>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen backgroundColor={COLORS.groupedBackground}>
      <ScreenHeader title={title} />
      <QueryContent query={query} skeleton={<ListSkeleton />}>
        {renderList}
      </QueryContent>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.s, paddingHorizontal: SPACING.m, paddingBottom: SPACING.m },
  introduction: { padding: SPACING.s },
});
