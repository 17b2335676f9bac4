import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { SelectField, SelectSheet, useSheet } from '../../../components';

/** A `SelectField` bound to the react-hook-form field `name`. An array value is a multiple choice. */
export function FormSelectField({
  control,
  name,
  label,
  icon,
  options,
  sheetComponent: OptionSheet = SelectSheet,
}) {
  const { t } = useTranslation();
  const sheet = useSheet();
  const {
    field: { value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const selectedValues = [value].flat();
  const selectedLabels = options
    .filter(option => selectedValues.includes(option.value))
    .map(option => option.label);

  function openSheet() {
    Keyboard.dismiss();
    sheet.open();
  }

  return (
    <>
      <SelectField
        label={label}
        icon={icon}
        value={selectedLabels.join(', ')}
        error={error && t(error.message)}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet.props}
        title={label}
        options={options}
        multiple={Array.isArray(value)}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
