import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Card,
  Column,
  Divider,
  IconTile,
  ListRow,
  Row,
  SectionLabel,
  Text,
} from '../../../components';
import { assessUrgency } from '../classifier/urgency/assessUrgency';
import { getAreaIcon } from '../utils/getAreaIcon';
import { UrgencyBadge } from './UrgencyBadge';

/** The draft's area, or "Could not decide", and its urgency with the words that set it. */
export function ResultCard({ draft }) {
  const { t } = useTranslation('triage');
  const { area, suggestedArea, urgency, text, createdAt } = draft;
  const { quote } = useMemo(
    () => assessUrgency(text, { now: createdAt }),
    [text, createdAt],
  );

  return (
    <Card highlighted={area !== null}>
      {area && (
        <SectionLabel>
          {area === suggestedArea
            ? t('result.suggestedArea')
            : t('result.chosenArea')}
        </SectionLabel>
      )}
      <Row>
        <IconTile
          icon={getAreaIcon(area)}
          tone={area ? 'accent' : 'neutral'}
          size={56}
        />
        <Column gap="xxs" flex={1}>
          <Text role="heading" variant={area ? 'headline' : 'title'}>
            {area
              ? t(`domain:areas.${area}.name`)
              : t('result.undecided.title')}
          </Text>
          <Text variant="caption" color="textMuted">
            {area
              ? t(`domain:areas.${area}.description`)
              : t('result.undecided.message')}
          </Text>
        </Column>
      </Row>
      <Divider />
      <ListRow
        compact
        title={t('urgency.title')}
        subtitle={quote ? t('urgency.quote', { quote }) : t('urgency.noSignal')}
        trailing={<UrgencyBadge urgency={urgency} />}
      />
    </Card>
  );
}
