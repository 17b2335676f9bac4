import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet } from '../../../src/components';
import { useTheme } from '../../../src/theme';

const INPUT_STYLE = {
  padding: 14,
  border: '1px solid gray',
  borderRadius: 12,
  font: '16px system-ui',
};

export function DatePicker({ visible, onClose, onChange, title, value }) {
  const { t } = useTranslation('common');
  const { mode } = useTheme();
  const inputRef = useRef(null);

  function confirmDate() {
    if (inputRef.current.value) {
      onChange(parseISO(inputRef.current.value));
    }
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      onClose={onClose}
      title={title}
      footer={<Button label={t('done')} onPress={confirmDate} />}
    >
      <input
        ref={inputRef}
        type="date"
        aria-label={title}
        defaultValue={format(value, 'yyyy-MM-dd')}
        style={{ ...INPUT_STYLE, colorScheme: mode }}
      />
    </Sheet>
  );
}
