import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { foldText } from '../utils/text';
import { Button } from './Button';
import { Divider } from './Divider';
import { EmptyState } from './EmptyState';
import { SelectOption } from './SelectOption';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

/**
 * A sheet of `options`, each `{ value, label, description?, icon?, disabled? }`. Choosing one closes the
 * sheet, unless `multiple` is set: then `value` is an array, and Done closes it.
 */
export function SelectSheet({
  options,
  value,
  onChange,
  multiple = false,
  searchable = options.length > MAX_OPTIONS_WITHOUT_SEARCH,
  onClose,
  onClosed,
  ...sheetProps
}) {
  const { t } = useTranslation('common');
  const [searchText, setSearchText] = useState('');
  const searchTerm = foldText(searchText.trim());
  const matchingOptions = options.filter(option =>
    foldText(option.label).includes(searchTerm),
  );
  const isSelected = option =>
    multiple ? value.includes(option.value) : option.value === value;

  function selectOption(option) {
    if (!multiple) {
      onChange(option.value);
      onClose();
    } else if (isSelected(option)) {
      onChange(value.filter(selectedValue => selectedValue !== option.value));
    } else {
      onChange([...value, option.value]);
    }
  }

  function handleClosed() {
    setSearchText('');
    onClosed?.();
  }

  return (
    <Sheet
      scroll={false}
      fullHeight={searchable}
      footer={
        multiple && <Button label={t('done')} onPress={() => onClose()} />
      }
      onClose={onClose}
      onClosed={handleClosed}
      {...sheetProps}
    >
      {searchable && (
        <TextField
          label={t('search')}
          hideLabel
          placeholder={t('search')}
          icon={Search}
          value={searchText}
          onChangeText={setSearchText}
          autoCorrect={false}
          enterKeyHint="search"
          style={styles.search}
        />
      )}
      <FlatList
        data={matchingOptions}
        extraData={value}
        keyExtractor={option => String(option.value)}
        renderItem={({ item }) => (
          <SelectOption
            option={item}
            selected={isSelected(item)}
            multiple={multiple}
            onPress={() => selectOption(item)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          <EmptyState compact icon={SearchX} title={t('noResults')} />
        }
        initialNumToRender={16}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginVertical: spacing.xs, marginHorizontal: spacing.gutter },
  list: { paddingHorizontal: spacing.gutter },
});
