import { useNavigation } from '@react-navigation/native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Check from 'lucide-react-native/icons/check';
import FilePen from 'lucide-react-native/icons/file-pen';
import Hourglass from 'lucide-react-native/icons/hourglass';
import IdCard from 'lucide-react-native/icons/id-card';
import Wallet from 'lucide-react-native/icons/wallet';
import { useTranslation } from 'react-i18next';

import {
  Headline,
  HeroCard,
  ListCard,
  ListRow,
  ProgressBar,
  SectionLabel,
  Text,
} from '../../../components';

const DONE_APPEARANCE = { icon: Check, iconTone: 'success' };
const PENDING_APPEARANCES = {
  application: { icon: IdCard, iconTone: 'accent' },
  correction: { icon: FilePen, iconTone: 'danger' },
  hours: { icon: CalendarClock, iconTone: 'accent' },
  fees: { icon: Wallet, iconTone: 'accent' },
  verification: { icon: BadgeCheck, iconTone: 'neutral' },
  review: { icon: Hourglass, iconTone: 'warning' },
};

/** Renders nothing once all `steps` are done. */
export function SetupChecklist({ steps }) {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const doneCount = steps.filter(step => step.isDone).length;
  const progressText = t('setup.progress', {
    doneCount,
    totalCount: steps.length,
  });

  if (doneCount === steps.length) {
    return null;
  }
  return (
    <>
      <HeroCard>
        <SectionLabel>{t('setup.label')}</SectionLabel>
        <Headline>{t('setup.headline')}</Headline>
        <ProgressBar progress={doneCount / steps.length} label={progressText} />
        <Text variant="caption" color="textMuted">
          {progressText}
        </Text>
      </HeroCard>
      <ListCard>
        {steps.map(({ name, isDone, routeName, params }) => (
          <ListRow
            key={name}
            {...(isDone ? DONE_APPEARANCE : PENDING_APPEARANCES[name])}
            title={t(`setup.${name}.title`)}
            subtitle={t(isDone ? 'setup.done' : `setup.${name}.description`)}
            onPress={() => navigation.navigate(routeName, params)}
          />
        ))}
      </ListCard>
    </>
  );
}
