import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Hash from 'lucide-react-native/icons/hash';
import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';

import { getServerNow } from '../../../api/serverClock';
import {
  Column,
  FormTextField,
  QueryBoundary,
  WheelPickerSheet,
} from '../../../components';
import { useProfileChoicesQuery } from '../hooks/useProfileChoicesQuery';
import { FieldsSkeleton } from './FieldsSkeleton';
import { FormSelectField } from './FormSelectField';

const MIN_ADMITTED_YEAR = 1950;

function listYearOptions() {
  const currentYear = new Date(getServerNow()).getFullYear();
  return Array.from(
    { length: currentYear - MIN_ADMITTED_YEAR + 1 },
    (_, index) => ({
      value: currentYear - index,
      label: String(currentYear - index),
    }),
  );
}

/** The fields of `registrationSchema`. */
export function RegistrationFields({ control }) {
  const { t } = useTranslation('profile');
  const choicesQuery = useProfileChoicesQuery();

  return (
    <QueryBoundary
      compact
      query={choicesQuery}
      skeleton={<FieldsSkeleton count={3} />}
    >
      {({ barAssociations }) => (
        <Column gap="lg">
          <FormSelectField
            control={control}
            name="barAssociation"
            label={t('fields.barAssociation')}
            icon={Landmark}
            options={barAssociations}
          />
          <FormTextField
            control={control}
            name="registryNo"
            label={t('fields.registryNo')}
            hint={t('registryNoHint')}
            icon={Hash}
            inputMode="numeric"
            autoComplete="off"
            enterKeyHint="done"
          />
          <FormSelectField
            control={control}
            name="admittedYear"
            label={t('fields.admittedYear')}
            icon={CalendarDays}
            options={listYearOptions()}
            sheetComponent={WheelPickerSheet}
          />
        </Column>
      )}
    </QueryBoundary>
  );
}
