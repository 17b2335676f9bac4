import { openSettings } from 'expo-linking';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode, getErrorMessage } from '../../../api/errors';
import {
  ConfirmSheet,
  ListCard,
  ListRow,
  Sheet,
  showToast,
  useSheet,
} from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';

/** Offers the camera and the photo library, and calls `onPick` with the photo. */
export function PhotoSourceSheet({ onPick, ...sheetProps }) {
  const { t } = useTranslation('profile');
  const { imagePicker } = usePlatform();
  const permissionSheet = useSheet();
  const selectedSource = useRef(null);

  function selectSource(source) {
    selectedSource.current = source;
    sheetProps.onClose();
  }

  async function openPicker() {
    const source = selectedSource.current;
    selectedSource.current = null;
    try {
      const photo = source && (await imagePicker.pickPhoto(source));
      if (photo) {
        onPick(photo);
      }
    } catch (error) {
      if (getErrorCode(error) === 'photo_permission_denied') {
        permissionSheet.open();
      } else {
        showToast(getErrorMessage(error), { tone: 'danger' });
      }
    }
  }

  function openDeviceSettings() {
    permissionSheet.close();
    openSettings();
  }

  return (
    <>
      <Sheet {...sheetProps} onClosed={openPicker}>
        <ListCard>
          <ListRow
            icon={Camera}
            iconTone="accent"
            title={t('photo.camera')}
            onPress={() => selectSource('camera')}
          />
          <ListRow
            icon={Images}
            iconTone="accent"
            title={t('photo.library')}
            onPress={() => selectSource('library')}
          />
        </ListCard>
      </Sheet>
      <ConfirmSheet
        {...permissionSheet.props}
        title={t('photo.permissionTitle')}
        message={t('apiErrors.photo_permission_denied')}
        confirmLabel={t('common:openSettings')}
        cancelLabel={t('common:notNow')}
        onConfirm={openDeviceSettings}
      />
    </>
  );
}
