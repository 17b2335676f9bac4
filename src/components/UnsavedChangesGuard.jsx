import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';
import { useSheet } from './useSheet';

/** While `hasChanges` is true, asks before the screen is removed by any kind of back navigation. */
export function UnsavedChangesGuard({ hasChanges }) {
  const { t } = useTranslation('common');
  const navigation = useNavigation();
  const sheet = useSheet();
  const preventedAction = useRef(null);
  const isConfirmed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    preventedAction.current = data.action;
    sheet.open();
  });

  function confirmDiscard() {
    isConfirmed.current = true;
    sheet.close();
  }

  function resumeNavigation() {
    if (isConfirmed.current) {
      navigation.dispatch(preventedAction.current);
    }
  }

  return (
    <ConfirmSheet
      {...sheet.props}
      destructive
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={confirmDiscard}
      onClosed={resumeNavigation}
    />
  );
}
