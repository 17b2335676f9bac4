import { useTranslation } from 'react-i18next';

import {
  Column,
  QueryBoundary,
  Screen,
  ScreenHeader,
  Spinner,
  ZoomableImage,
} from '../../../components';
import { useVerificationFileQuery } from '../hooks/useVerifierQueries';

export function VerificationFileScreen({ route }) {
  const { t } = useTranslation('verification');
  const fileQuery = useVerificationFileQuery(route.params.fileId);
  const documentName = t(`fileKinds.${route.params.kind}`);

  return (
    <Screen
      hero
      scroll={false}
      padded={false}
      header={
        <ScreenHeader title={documentName} subtitle={t('review.zoomHint')} />
      }
    >
      <QueryBoundary
        query={fileQuery}
        skeleton={
          <Column flex={1} align="center" justify="center">
            <Spinner />
          </Column>
        }
      >
        {uri => <ZoomableImage uri={uri} label={documentName} />}
      </QueryBoundary>
    </Screen>
  );
}
