import Cake from 'lucide-react-native/icons/cake';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import {
  Field,
  FormTextField,
  IconButton,
  Row,
  useSheet,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { sizes } from '../../../theme';
import {
  EARLIEST_BIRTH_DATE,
  formatBirthDateInput,
  maskBirthDateInput,
  parseBirthDate,
} from '../utils/birthDate';

const INITIAL_PICKER_DATE = new Date(1990, 0, 1);

/** The `birthDate` field of `form`, typed or picked. A complete date is validated at once. */
export function BirthDateField({ form }) {
  const { t } = useTranslation('auth');
  const { DatePicker } = usePlatform();
  const picker = useSheet();
  const [today] = useState(() => new Date());
  const text = useWatch({ control: form.control, name: 'birthDate' });

  function changeText(newText) {
    form.clearErrors('birthDate');
    form.setValue('birthDate', newText, {
      shouldDirty: true,
      shouldValidate: /\d{4}$/.test(newText),
    });
  }

  function openPicker() {
    Keyboard.dismiss();
    picker.open();
  }

  return (
    <Field label={t('fields.birthDate')}>
      <Row align="flex-start" gap="sm">
        <FormTextField
          control={form.control}
          name="birthDate"
          label={t('fields.birthDate')}
          hideLabel
          placeholder={t('fields.birthDatePlaceholder')}
          icon={Cake}
          inputMode="numeric"
          autoComplete="off"
          onChangeText={typedText => changeText(maskBirthDateInput(typedText))}
          style={styles.input}
        />
        <IconButton
          icon={CalendarDays}
          label={t('fields.openCalendar')}
          onPress={openPicker}
          style={styles.pickerButton}
        />
      </Row>
      <DatePicker
        {...picker.props}
        title={t('fields.birthDate')}
        value={parseBirthDate(text) ?? INITIAL_PICKER_DATE}
        minimumDate={EARLIEST_BIRTH_DATE}
        maximumDate={today}
        onChange={date => changeText(formatBirthDateInput(date))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { flex: 1 },
  pickerButton: { marginTop: (sizes.field - sizes.touchTarget) / 2 },
});
