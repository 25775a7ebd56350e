import { FlatList, StyleSheet } from 'react-native';
import { SPACING } from '../../constants/theme.js';
import { loadNextPage } from '../../services/http/usePagedList.js';
import { AppText } from '../AppText.jsx';
import { EmptyState } from '../EmptyState.jsx';
import { QueryContent } from '../QueryContent.jsx';
import { Screen } from '../Screen.jsx';
import { ScreenHeader } from '../ScreenHeader.jsx';
import { ListSkeleton } from '../Skeleton.jsx';
import { NextPageStatus } from './NextPageStatus.jsx';

/**
 * A screen that lists the rows of a usePagedList `query` under `introduction`.
 * @param {React.ReactNode} [props.toolbar] Shown under the header in every state.
 * @param {object} props.emptyState The props of the EmptyState shown when there is no row.
 */
export function PagedListScreen(props) {
  const { title, toolbar, introduction, emptyState, query, getRowKey, renderRow, children } = props;

  function renderList(rows) {
    if (rows.length === 0) {
      return <EmptyState {...emptyState} />;
    }
    return (
      <FlatList
        testID="paged-list"
        data={rows}
        keyExtractor={getRowKey}
        renderItem={({ item, index }) => renderRow(item, index)}
        onEndReached={() => loadNextPage(query)}
        ListHeaderComponent={
          <AppText variant="secondary" color="textSecondary" style={styles.introduction}>
            {introduction}
          </AppText>
        }
        ListFooterComponent={<NextPageStatus query={query} />}
        contentContainerStyle={styles.list}
      />
    );
  }

  return (
    <Screen backgroundColor="groupedBackground">
      <ScreenHeader title={title} />
      {toolbar}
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
