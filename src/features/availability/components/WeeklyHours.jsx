import Copy from 'lucide-react-native/icons/copy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListCard, Notice, useSheet } from '../../../components';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useAvailabilityEditor } from '../hooks/useAvailability';
import { useWeekdayNames } from '../hooks/useWeekdayNames';
import { listDayBlocks, suggestBlock, WEEKDAYS } from '../utils/blocks';
import { BlockSheet } from './BlockSheet';
import { CopyDaySheet } from './CopyDaySheet';
import { WeekdayRow } from './WeekdayRow';

export function WeeklyHours({ savedAvailability }) {
  const { t } = useTranslation('availability');
  const isOnline = useIsOnline();
  const weekdayNames = useWeekdayNames();
  const blockSheet = useSheet();
  const copySheet = useSheet();
  const [draft, setDraft] = useState(null);
  const { availability, saveChanges } =
    useAvailabilityEditor(savedAvailability);
  const { blocks } = availability;

  function editBlock(block) {
    setDraft({
      block,
      otherBlocks: blocks.filter(otherBlock => otherBlock !== block),
      isNew: !blocks.includes(block),
    });
    blockSheet.open();
  }

  function saveBlocks(newBlocks) {
    saveChanges({ blocks: newBlocks });
    blockSheet.close();
  }

  return (
    <>
      {blocks.length === 0 && <Notice tone="accent">{t('hours.empty')}</Notice>}
      <ListCard>
        {WEEKDAYS.map(weekday => (
          <WeekdayRow
            key={weekday}
            names={weekdayNames[weekday]}
            blocks={listDayBlocks(blocks, weekday)}
            disabled={!isOnline}
            onAdd={() => editBlock(suggestBlock(blocks, weekday))}
            onEdit={editBlock}
          />
        ))}
      </ListCard>
      {blocks.length > 0 && (
        <Button
          variant="secondary"
          icon={Copy}
          label={t('copy.title')}
          disabled={!isOnline}
          onPress={copySheet.open}
        />
      )}
      <Notice>{t(isOnline ? 'hours.notice' : 'common:offline.action')}</Notice>
      {draft && (
        <BlockSheet
          {...blockSheet.props}
          title={weekdayNames[draft.block.weekday].long}
          block={draft.block}
          otherBlocks={draft.otherBlocks}
          onChange={block => setDraft({ ...draft, block })}
          onSave={() => saveBlocks([...draft.otherBlocks, draft.block])}
          onRemove={draft.isNew ? null : () => saveBlocks(draft.otherBlocks)}
        />
      )}
      <CopyDaySheet {...copySheet.props} blocks={blocks} onSave={saveBlocks} />
    </>
  );
}
