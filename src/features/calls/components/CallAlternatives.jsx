import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components';

/** The ways forward when a lawyer does not take an instant call. */
export function CallAlternatives({ lawyerId, area }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();

  return (
    <>
      <Button
        label={t('alternatives.onlineLawyers')}
        onPress={() =>
          navigation.popTo('Tabs', {
            screen: 'Lawyers',
            params: { area, online: true },
          })
        }
      />
      {lawyerId && (
        <Button
          label={t('alternatives.book')}
          variant="secondary"
          onPress={() => navigation.replace('BookSlot', { lawyerId, area })}
        />
      )}
    </>
  );
}
