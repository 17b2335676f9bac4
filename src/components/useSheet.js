import { useCallback, useState } from 'react';

/** Holds the visibility of one sheet: `<Sheet {...sheet.props} />`, opened by `sheet.open`. */
export function useSheet() {
  const [visible, setVisible] = useState(false);
  const open = useCallback(() => setVisible(true), []);
  const close = useCallback(() => setVisible(false), []);

  return { open, close, props: { visible, onClose: close } };
}
