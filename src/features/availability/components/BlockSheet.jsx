import Moon from 'lucide-react-native/icons/moon';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Notice, Row, Sheet, WheelPicker } from '../../../components';
import {
  endsOnNextDay,
  findOverlappingBlock,
  formatHours,
  SLOT_TIMES,
} from '../utils/blocks';

const TIME_OPTIONS = SLOT_TIMES.map(time => ({ value: time, label: time }));

/** Edits the hours of `block`. Without `onRemove`, the block is a new one. */
export function BlockSheet({
  block,
  otherBlocks,
  onChange,
  onSave,
  onRemove,
  ...sheetProps
}) {
  const { t } = useTranslation('availability');
  const overlappingBlock = findOverlappingBlock(otherBlocks, block);

  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={t('common:save')}
            disabled={Boolean(overlappingBlock)}
            onPress={onSave}
          />
          {onRemove && (
            <Button
              variant="dangerGhost"
              label={t('hours.remove')}
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <Row align="flex-start">
        {['start', 'end'].map(name => (
          <WheelPicker
            key={name}
            label={t(`hours.${name}`)}
            options={TIME_OPTIONS}
            value={block[name]}
            onChange={time => onChange({ ...block, [name]: time })}
            style={styles.picker}
          />
        ))}
      </Row>
      {endsOnNextDay(block) && (
        <Notice tone="info" icon={Moon}>
          {t('hours.endsNextDay', { time: block.end })}
        </Notice>
      )}
      {overlappingBlock && (
        <Notice tone="danger">
          {t('hours.overlap', { hours: formatHours(overlappingBlock) })}
        </Notice>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1 },
});
