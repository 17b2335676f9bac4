import DateTimePicker from '@react-native-community/datetimepicker';
import { setHours } from 'date-fns/setHours';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { Button, Sheet } from '../components';
import { useTheme } from '../theme';

// Hermes and the system can differ by an hour on a past UTC offset, such as
// Türkiye's before 2016, which would move a midnight to the previous day.
function setToNoon(date) {
  return setHours(date, 12);
}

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
        value={setToNoon(value)}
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
  value,
  ...pickerProps
}) {
  const { t, i18n } = useTranslation('common');
  const { mode } = useTheme();

  function confirmDate() {
    onChange(value);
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
        value={setToNoon(value)}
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
