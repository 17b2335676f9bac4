import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { WheelPicker } from './WheelPicker';

/** A sheet with one `WheelPicker`. `onChange` is called on Done, not while the wheel turns. */
export function WheelPickerSheet({
  options,
  value,
  onChange,
  onClosed,
  ...sheetProps
}) {
  const { t } = useTranslation('common');
  const [draftValue, setDraftValue] = useState(null);
  const selectedValue = draftValue ?? value ?? options[0]?.value;

  function confirmSelection() {
    onChange(selectedValue);
    sheetProps.onClose();
  }

  function handleClosed() {
    setDraftValue(null);
    onClosed?.();
  }

  return (
    <Sheet
      {...sheetProps}
      onClosed={handleClosed}
      footer={<Button label={t('done')} onPress={confirmSelection} />}
    >
      <WheelPicker
        hideLabel
        label={sheetProps.title}
        options={options}
        value={selectedValue}
        onChange={setDraftValue}
      />
    </Sheet>
  );
}
