import { useTranslation } from 'react-i18next';

import { Button, useSheet, WheelPickerSheet } from '../../../components';
import { useAreaOptions } from '../hooks/useAreaOptions';

/** A button that opens the platform's picker of the ten areas. */
export function AreaPicker({ value, onChange }) {
  const { t } = useTranslation('triage');
  const options = useAreaOptions();
  const sheet = useSheet();

  return (
    <>
      <Button label={t('areas.change')} variant="ghost" onPress={sheet.open} />
      <WheelPickerSheet
        {...sheet.props}
        title={t('areas.choose')}
        options={options}
        value={value}
        onChange={onChange}
      />
    </>
  );
}
