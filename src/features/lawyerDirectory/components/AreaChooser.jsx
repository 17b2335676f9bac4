import { useTranslation } from 'react-i18next';

import {
  FadeIn,
  OptionCard,
  Screen,
  ScreenHeader,
  Text,
} from '../../../components';
import { AREAS } from '../../../config/areas';
import { AREA_ICONS } from '../../../config/icons';

/** What the Lawyers tab shows until it has an area. */
export function AreaChooser({ onChange }) {
  const { t } = useTranslation('lawyerDirectory');

  return (
    <Screen header={<ScreenHeader large title={t('list.title')} />}>
      <Text color="textMuted">{t('list.chooseArea')}</Text>
      {AREAS.map((area, index) => (
        <FadeIn key={area} index={index}>
          <OptionCard
            icon={AREA_ICONS[area]}
            title={t(`domain:areas.${area}.name`)}
            subtitle={t(`domain:areas.${area}.description`)}
            onPress={() => onChange(area)}
          />
        </FadeIn>
      ))}
    </Screen>
  );
}
