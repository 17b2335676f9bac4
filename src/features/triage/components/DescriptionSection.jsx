import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import { useTranslation } from 'react-i18next';

import {
  Button,
  ButtonRow,
  Card,
  Section,
  Text,
  useCopyText,
} from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';

export function DescriptionSection({ draft, onEdit }) {
  const { t } = useTranslation('triage');
  const { formatDayAndTime } = useFormatters();
  const copyText = useCopyText();

  return (
    <Section label={t('result.description')}>
      <Card>
        <Text selectable>{draft.text}</Text>
        <Text variant="caption" color="textMuted">
          {formatDayAndTime(draft.createdAt)} · {t('form.privacy')}
        </Text>
        <ButtonRow>
          <Button
            label={t('common:edit')}
            icon={Pencil}
            variant="surface"
            size="small"
            onPress={onEdit}
          />
          <Button
            label={t('common:copy')}
            icon={Copy}
            variant="surface"
            size="small"
            onPress={() => copyText(draft.text)}
          />
        </ButtonRow>
      </Card>
    </Section>
  );
}
