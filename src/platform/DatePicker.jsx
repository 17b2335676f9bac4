import DateTimePicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../components';
import { useTheme } from '../theme';

function DialogDatePicker({
  visible,
  onClose,
  onChange,
  value,
  minimumDate,
  maximumDate,
}) {
  function handleValueChange(_event, date) {
    onClose();
    onChange(date);
  }

  return (
    visible && (
      <DateTimePicker
        mode="date"
        startOnYearSelection
        value={value}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={handleValueChange}
        onDismiss={onClose}
      />
    )
  );
}

function SheetDatePicker({
  visible,
  onClose,
  onChange,
  title,
  ...pickerProps
}) {
  const { t, i18n } = useTranslation('common');
  const { mode } = useTheme();

  function confirmDate() {
    onChange(pickerProps.value);
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      scroll={false}
      footer={<Button label={t('done')} onPress={confirmDate} />}
    >
      <DateTimePicker
        mode="date"
        display="spinner"
        locale={i18n.language}
        themeVariant={mode}
        onValueChange={(_event, date) => onChange(date)}
        style={styles.spinner}
        {...pickerProps}
      />
    </Sheet>
  );
}

/**
 * The system's date picker: a dialog on Android, a wheel in a sheet on iOS.
 *
 * @type {import('react').ComponentType<{
 *   visible: boolean, onClose: () => void, title: string, value: Date,
 *   onChange: (date: Date) => void, minimumDate?: Date, maximumDate?: Date,
 * }>}
 */
export const DatePicker = Platform.select({
  android: DialogDatePicker,
  ios: SheetDatePicker,
});

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});
