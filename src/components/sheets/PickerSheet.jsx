import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { AppText } from '../AppText.jsx';
import { Button } from '../Button.jsx';
import { CheckboxRow } from '../fields/CheckboxRow.jsx';
import { TextBox } from '../fields/TextBox.jsx';
import { toggleValue } from '../fields/toggleValue.js';
import { BottomSheet } from './BottomSheet.jsx';
import { createOptionSearch } from './createOptionSearch.js';

const MIN_SEARCHABLE_OPTION_COUNT = 12;

function SearchableList({ options, selectedValues, renderOption }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // The initial selection comes first. The order then stays fixed while the member toggles rows.
  const [searchOptions] = useState(() =>
    createOptionSearch([
      ...options.filter(option => selectedValues.includes(option.value)),
      ...options.filter(option => !selectedValues.includes(option.value)),
    ]),
  );

  return (
    <>
      <TextBox
        label={t('common.search')}
        placeholder={t('common.search')}
        autoCorrect={false}
        value={query}
        onChangeText={setQuery}
      />
      <FlatList
        data={searchOptions(query)}
        keyExtractor={option => option.value}
        renderItem={({ item }) => renderOption(item)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered>
            {t('common.noSearchResults')}
          </AppText>
        }
      />
    </>
  );
}

/** A sheet that chooses up to `maxCount` of `options`. A long list gets a search field. */
export function PickerSheet({ title, options, value: values, maxCount, onChange, onClose }) {
  const { t } = useTranslation();
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;

  function renderOption({ value, label }) {
    const isSelected = values.includes(value);
    return (
      <CheckboxRow
        key={value}
        label={label}
        value={isSelected}
        isDisabled={!isSelected && values.length >= maxCount}
        onChange={() => onChange(toggleValue(values, value))}
      />
    );
  }

  return (
    <BottomSheet
      title={title}
      hasOwnList={isSearchable}
      onClose={onClose}
      headerAction={
        maxCount < options.length && (
          <AppText variant="secondary" color="textSecondary">
            {t('common.countOfTotal', { current: values.length, total: maxCount })}
          </AppText>
        )
      }
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      {isSearchable ? (
        <SearchableList options={options} selectedValues={values} renderOption={renderOption} />
      ) : (
        <View>{options.map(renderOption)}</View>
      )}
    </BottomSheet>
  );
}
