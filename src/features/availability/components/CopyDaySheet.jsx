import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Chip, Field, Row, Sheet } from '../../../components';
import { spacing } from '../../../theme';
import { useWeekdayNames } from '../hooks/useWeekdayNames';
import {
  copyDayBlocks,
  formatHours,
  listDayBlocks,
  WEEKDAYS,
  WORKDAYS,
} from '../utils/blocks';
import { toggleItem } from '../utils/toggleItem';

function WeekdayChips({ role, weekdays, selectedWeekdays, onPress }) {
  const weekdayNames = useWeekdayNames();

  return (
    <Row gap="sm" wrap>
      {weekdays.map(weekday => (
        <Chip
          key={weekday}
          role={role}
          label={weekdayNames[weekday].short}
          aria-label={weekdayNames[weekday].long}
          selected={selectedWeekdays.includes(weekday)}
          onPress={() => onPress(weekday)}
          style={styles.weekday}
        />
      ))}
    </Row>
  );
}

/** Copies one day of `blocks` to other days, by default the first day with hours to all workdays. */
export function CopyDaySheet({ blocks, onSave, ...sheetProps }) {
  const { t } = useTranslation('availability');
  const [selectedSource, setSelectedSource] = useState(null);
  const [selectedTargets, setSelectedTargets] = useState(WORKDAYS);
  const sourceOptions = WEEKDAYS.filter(weekday =>
    blocks.some(block => block.weekday === weekday),
  );
  const source = sourceOptions.includes(selectedSource)
    ? selectedSource
    : sourceOptions[0];
  const targets = selectedTargets.filter(weekday => weekday !== source);

  function copyDay() {
    onSave(copyDayBlocks(blocks, source, targets));
    sheetProps.onClose();
  }

  return (
    <Sheet
      {...sheetProps}
      title={t('copy.title')}
      footer={
        <Button
          label={t('copy.confirm')}
          disabled={targets.length === 0}
          onPress={copyDay}
        />
      }
    >
      <Field
        label={t('copy.source')}
        hint={listDayBlocks(blocks, source).map(formatHours).join(', ')}
      >
        <WeekdayChips
          role="radio"
          weekdays={sourceOptions}
          selectedWeekdays={[source]}
          onPress={setSelectedSource}
        />
      </Field>
      <Field label={t('copy.targets')} hint={t('copy.hint')}>
        <WeekdayChips
          role="checkbox"
          weekdays={WEEKDAYS.filter(weekday => weekday !== source)}
          selectedWeekdays={targets}
          onPress={weekday =>
            setSelectedTargets(toggleItem(selectedTargets, weekday))
          }
        />
      </Field>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  weekday: { minWidth: 51, paddingHorizontal: spacing.sm },
});
