import { useNavigation } from '@react-navigation/native';
import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card, Icon, Row, Spinner, Text } from '../../../components';
import { spacing } from '../../../theme';
import { useVerificationFileQuery } from '../hooks/useVerifierQueries';
import { FILE_KINDS, findFile } from '../utils/applicationProgress';
import { DocumentPreview } from './DocumentPreview';

function Tile({ kind, uri, onPress, children }) {
  const { t } = useTranslation('verification');

  return (
    <Card onPress={onPress} style={styles.tile}>
      <DocumentPreview uri={uri} aspectRatio={1.5}>
        {children}
      </DocumentPreview>
      <Text variant="caption" weight="semiBold" style={styles.label}>
        {t(`fileKinds.${kind}`)}
      </Text>
    </Card>
  );
}

function FileTile({ file: { id, kind } }) {
  const navigation = useNavigation();
  const { data: uri, isFetching } = useVerificationFileQuery(id);

  return (
    <Tile
      kind={kind}
      uri={uri}
      onPress={() =>
        navigation.navigate('VerificationFile', { fileId: id, kind })
      }
    >
      {isFetching ? (
        <Spinner />
      ) : (
        <Icon icon={RotateCw} size={28} color="textMuted" />
      )}
    </Tile>
  );
}

export function DocumentTiles({ files }) {
  const { t } = useTranslation('verification');

  return (
    <Row align="stretch">
      {FILE_KINDS.map(kind => {
        const file = findFile(files, kind);
        return file ? (
          <FileTile key={kind} file={file} />
        ) : (
          <Tile key={kind} kind={kind}>
            <Icon icon={ImageOff} size={28} color="textMuted" />
            <Text variant="caption" color="textMuted">
              {t('documents.missing')}
            </Text>
          </Tile>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, gap: spacing.sm, padding: spacing.sm },
  label: { paddingHorizontal: spacing.sm, paddingBottom: spacing.xs },
});
