import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Rings } from '../../../components';
import { CURRENT_USER_QUERY_KEY } from '../../../hooks/useCurrentUser';
import { recordConsent } from '../api/authApi';
import { AlternativeAction } from '../components/AlternativeAction';
import { ConsentFields } from '../components/ConsentFields';
import { FormScreen } from '../components/FormScreen';
import { useApiForm } from '../hooks/useApiForm';
import { consentFormSchema } from '../utils/schemas';

export function ConsentScreen() {
  const { t } = useTranslation('auth');
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const scrollRef = useRef(null);
  const form = useApiForm({
    schema: consentFormSchema,
    defaultValues: { privacyNoticeRead: false, termsAccepted: false },
    onSubmit: async values => {
      const changes = await recordConsent(values);
      queryClient.setQueryData(CURRENT_USER_QUERY_KEY, user => ({
        ...user,
        ...changes,
      }));
    },
  });

  return (
    <FormScreen
      form={form}
      scrollRef={scrollRef}
      title={t('common:appName')}
      headline={t('consent.headline')}
      description={t('consent.description')}
      submitButton={{ label: t('common:continue') }}
    >
      <Rings icon={ScrollText} size={160} />
      <Card>
        <ConsentFields control={form.control} scrollRef={scrollRef} />
      </Card>
      <AlternativeAction
        question={t('consent.declineQuestion')}
        label={t('consent.declineAction')}
        onPress={() => navigation.navigate('DeclineConsent')}
      />
    </FormScreen>
  );
}
