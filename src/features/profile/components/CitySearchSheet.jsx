import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.jsx';
import { EmptyState } from '../../../components/EmptyState.jsx';
import { TextBox } from '../../../components/fields/TextBox.jsx';
import { ListRow } from '../../../components/lists/ListRow.jsx';
import { QueryContent } from '../../../components/QueryContent.jsx';
import { BottomSheet } from '../../../components/sheets/BottomSheet.jsx';
import { ListSkeleton } from '../../../components/Skeleton.jsx';
import { SPACING } from '../../../constants/theme.js';
import { useOptions } from '../../../i18n/useOptions.js';
import { useCitySearch } from '../api.js';
import { MAX_CITY_QUERY_LENGTH, MIN_CITY_QUERY_LENGTH } from '@wiama/common/schemas/profile.js';
import { cleanText } from '@wiama/common/text.js';

function CityRow({ city, onSelect }) {
  const { t } = useTranslation();
  const { getOptionLabel } = useOptions();
  const areaNames = [
    city.shownTown !== city.name && t('profile.citySearch.near', { town: city.shownTown }),
    city.stateCode,
    getOptionLabel('origins', city.countryCode),
  ];
  return (
    <ListRow
      iconName="location-outline"
      label={city.name}
      description={areaNames.filter(Boolean).join(', ')}
      hasChevron={false}
      onPress={() => onSelect(city.id)}
    />
  );
}

function CityResults({ query, onSelect }) {
  const { t } = useTranslation();
  const citySearch = useCitySearch(query);

  function renderCities(cities) {
    if (cities.length === 0) {
      return (
        <EmptyState
          iconName="search"
          title={t('profile.citySearch.emptyTitle')}
          message={t('profile.citySearch.emptyMessage')}
        />
      );
    }
    return (
      <FlatList
        data={cities}
        renderItem={({ item }) => <CityRow city={item} onSelect={onSelect} />}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListFooterComponent={
          <AppText variant="caption" color="textSecondary" isCentered style={styles.credit}>
            {t('profile.citySearch.credit')}
          </AppText>
        }
      />
    );
  }

  return (
    <View style={styles.results}>
      <QueryContent query={citySearch} skeleton={<ListSkeleton rowCount={3} />}>
        {renderCities}
      </QueryContent>
    </View>
  );
}

function CitySearch({ onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const query = cleanText(text);
  return (
    <>
      <TextBox
        label={t('profile.citySearch.label')}
        placeholder={t('profile.citySearch.label')}
        autoFocus
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={MAX_CITY_QUERY_LENGTH}
        value={text}
        onChangeText={setText}
      />
      {query.length >= MIN_CITY_QUERY_LENGTH ? (
        <CityResults query={query} onSelect={onSelect} />
      ) : (
        <AppText variant="secondary" color="textSecondary">
          {t('profile.citySearch.hint')}
        </AppText>
      )}
    </>
  );
}

export function CitySearchSheet({ onSelect, onClose }) {
  const { t } = useTranslation();
  return (
    <BottomSheet title={t('profile.citySearch.title')} hasOwnList onClose={onClose}>
      <CitySearch onSelect={onSelect} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // Cancels the sheet's gutter, because the skeleton and EmptyState have their own.
  results: { flex: 1, marginHorizontal: -SPACING.l },
  list: { paddingHorizontal: SPACING.l },
  credit: { marginTop: SPACING.m },
});
