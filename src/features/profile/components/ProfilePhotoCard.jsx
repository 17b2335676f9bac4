import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Column,
  ErrorNotice,
  Row,
  Text,
  useSheet,
} from '../../../components';
import {
  useDeleteProfilePhoto,
  useUploadProfilePhoto,
} from '../hooks/useLawyerProfile';
import { PhotoSourceSheet } from './PhotoSourceSheet';

/** Adds, replaces and removes the profile photo. Each change is saved at once. */
export function ProfilePhotoCard({ profile }) {
  const { t } = useTranslation('profile');
  const sourceSheet = useSheet();
  const uploadPhoto = useUploadProfilePhoto();
  const deletePhoto = useDeleteProfilePhoto();
  const hasPhoto = profile.photoUrl !== null;

  return (
    <Card>
      <Row gap="lg">
        <Avatar
          name={profile.displayName}
          photoUrl={profile.photoUrl}
          size={64}
        />
        <Column gap="sm" flex={1}>
          <Text variant="caption" color="textMuted">
            {t('photo.hint')}
          </Text>
          <Row gap="xs" wrap>
            <Button
              size="small"
              variant="secondary"
              label={t(hasPhoto ? 'photo.change' : 'photo.add')}
              loading={uploadPhoto.isPending}
              onPress={sourceSheet.open}
            />
            {hasPhoto && (
              <Button
                size="small"
                variant="dangerGhost"
                label={t('common:remove')}
                loading={deletePhoto.isPending}
                onPress={() => deletePhoto.mutate()}
              />
            )}
          </Row>
        </Column>
      </Row>
      <ErrorNotice error={uploadPhoto.error} />
      <PhotoSourceSheet
        {...sourceSheet.props}
        title={t('photo.title')}
        onPick={uploadPhoto.mutate}
      />
    </Card>
  );
}
