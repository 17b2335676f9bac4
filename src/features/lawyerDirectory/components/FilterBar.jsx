import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import {
  Chip,
  SelectSheet,
  useSheet,
  WheelPickerSheet,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme';
import { useProfileChoicesQuery } from '../../profile';
import { MaxFeeSheet } from './MaxFeeSheet';

/** Without `valueLabel` the chip opens its sheet; with one, it clears the filter. */
function FilterChip({ label, valueLabel, disabled, onOpen, onClear }) {
  const { t } = useTranslation('lawyerDirectory');

  return valueLabel ? (
    <Chip
      selected
      label={valueLabel}
      aria-label={t('filters.remove', { filter: valueLabel })}
      trailingIcon={X}
      onPress={onClear}
    />
  ) : (
    <Chip
      label={label}
      trailingIcon={ChevronDown}
      disabled={disabled}
      onPress={onOpen}
    />
  );
}

/** `onChange` receives only the filter that changed. */
export function FilterBar({ filters, onChange }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatAmount, formatLanguage } = useFormatters();
  const { data: choices } = useProfileChoicesQuery();
  const citySheet = useSheet();
  const languageSheet = useSheet();
  const maxFeeSheet = useSheet();

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        <Chip
          role="checkbox"
          label={t('filters.online')}
          icon={filters.online ? Check : undefined}
          selected={filters.online}
          onPress={() => onChange({ online: !filters.online })}
        />
        <FilterChip
          label={t('filters.city')}
          valueLabel={filters.city}
          disabled={!choices}
          onOpen={citySheet.open}
          onClear={() => onChange({ city: null })}
        />
        <FilterChip
          label={t('filters.language')}
          valueLabel={filters.language && formatLanguage(filters.language)}
          disabled={!choices}
          onOpen={languageSheet.open}
          onClear={() => onChange({ language: null })}
        />
        <FilterChip
          label={t('filters.maxFee')}
          valueLabel={
            filters.maxFee &&
            t('filters.upTo', { amount: formatAmount(filters.maxFee) })
          }
          onOpen={maxFeeSheet.open}
          onClear={() => onChange({ maxFee: null })}
        />
      </ScrollView>
      {choices && (
        <>
          <SelectSheet
            {...citySheet.props}
            title={t('filters.city')}
            options={choices.cities}
            value={filters.city}
            onChange={city => onChange({ city })}
          />
          <WheelPickerSheet
            {...languageSheet.props}
            title={t('filters.language')}
            options={choices.languages}
            value={filters.language}
            onChange={language => onChange({ language })}
          />
        </>
      )}
      <MaxFeeSheet
        {...maxFeeSheet.props}
        onChange={maxFee => onChange({ maxFee })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
});
