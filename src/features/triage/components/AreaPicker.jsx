import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, useSheet, WheelPickerSheet } from '../../../components';
import { useAreaOptions } from '../hooks/useAreaOptions';

/** A button that opens the platform's picker of the ten areas. */
export function AreaPicker({ value, onChange }) {
  const { t } = useTranslation('triage');
  const options = useAreaOptions();
  const sheet = useSheet();
  const selectedArea = useRef(null);

  // A dismissed sheet returns the focus to the button, which would undo a scroll that `onChange` starts.
  function reportSelectedArea() {
    if (selectedArea.current) {
      onChange(selectedArea.current);
      selectedArea.current = null;
    }
  }

  return (
    <>
      <Button label={t('areas.change')} variant="ghost" onPress={sheet.open} />
      <WheelPickerSheet
        {...sheet.props}
        title={t('areas.choose')}
        options={options}
        value={value}
        onChange={area => {
          selectedArea.current = area;
        }}
        onClosed={reportSelectedArea}
      />
    </>
  );
}
