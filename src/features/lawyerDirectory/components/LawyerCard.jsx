import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Badge,
  Card,
  Column,
  Divider,
  Row,
  Text,
  useLayoutSize,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { FeeRow } from './FeeRow';

export const LawyerCard = memo(function LawyerCard({ lawyer, onOpen }) {
  const { t } = useTranslation('lawyerDirectory');
  const { formatLanguage, formatLawyerName } = useFormatters();
  const { isStacked } = useLayoutSize();
  const Identity = isStacked ? Column : Row;
  const areaNames = lawyer.areas.map(area =>
    t(`domain:areas.${area}.shortName`),
  );

  return (
    <Card onPress={() => onOpen(lawyer.id)}>
      <Identity>
        <Avatar
          name={lawyer.displayName}
          photoUrl={lawyer.photoUrl}
          online={lawyer.online}
          size={56}
        />
        <Column gap="none" flex={isStacked ? undefined : 1}>
          <Row gap="xxs" justify="space-between" wrap>
            <Text testID="lawyer-name" variant="subtitle">
              {formatLawyerName(lawyer.displayName)}
            </Text>
            {lawyer.online && <Badge tone="success" label={t('online')} />}
          </Row>
          {/* The line limits keep a long list of areas or languages from enlarging one card. */}
          <Text variant="caption" numberOfLines={2}>
            {areaNames.join(' · ')}
          </Text>
          <Text variant="caption" color="textMuted" numberOfLines={2}>
            {lawyer.city} · {lawyer.languages.map(formatLanguage).join(', ')}
          </Text>
        </Column>
      </Identity>
      <Divider />
      <FeeRow fees={lawyer.fees} />
    </Card>
  );
});
