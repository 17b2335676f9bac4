import { useNavigation } from '@react-navigation/native';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Avatar,
  Button,
  Card,
  Column,
  EmptyState,
  ErrorNotice,
  ListRow,
  Notice,
  OptionCard,
  Screen,
  ScreenHeader,
  Section,
} from '../../../components';
import { CONSULTATION_TYPE_ICONS } from '../../../config/icons';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { usePlatform } from '../../../hooks/usePlatform';
import { useCreateConsultation } from '../../consultations';
import { CallAlternatives } from './CallAlternatives';
import { DeviceNotice } from './DeviceNotice';

const CALL_TYPES = ['video', 'voice'];

/** Lets the client choose video or voice, reserves the lawyer, and leads to the payment. */
export function InstantCallForm({ lawyer, area, onLawyerStale }) {
  const { t } = useTranslation('calls');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { webrtc } = usePlatform();
  const { formatAmount, formatLawyerName } = useFormatters();
  const [chosenType, setChosenType] = useState(null);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const createMutation = useCreateConsultation({
    meta: { showsOwnError: true },
    onSuccess: ({ id }) =>
      navigation.replace('Payment', { consultationId: id }),
    onError: () => onLawyerStale(),
  });

  const offeredTypes = CALL_TYPES.filter(type => lawyer.fees[type] !== null);
  const selectedType = offeredTypes.includes(chosenType)
    ? chosenType
    : offeredTypes[0];
  // The client's own reservation takes the lawyer offline too.
  const isReserving = createMutation.isPending || createMutation.isSuccess;

  async function reserveLawyer() {
    // Asking now keeps the client from paying for a call that they cannot speak in.
    const isGranted = await webrtc.requestPermission('microphone');
    setIsMicrophoneDenied(!isGranted);
    if (isGranted) {
      createMutation.mutate({
        lawyerId: lawyer.id,
        area,
        type: selectedType,
        mode: 'instant',
        feeKurus: lawyer.fees[selectedType],
      });
    }
  }

  const header = <ScreenHeader title={t('instant.title')} />;

  if (!selectedType || !(lawyer.online || isReserving)) {
    return (
      <Screen
        header={header}
        footer={<CallAlternatives lawyerId={lawyer.id} area={area} />}
        onRefresh={onLawyerStale}
      >
        <EmptyState
          icon={PhoneOff}
          title={t('instant.unavailable.title')}
          message={t('instant.unavailable.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      offlineBanner={false}
      onRefresh={onLawyerStale}
      footer={
        <>
          {!isOnline && <Notice tone="warning">{t('lobby.offline')}</Notice>}
          {isMicrophoneDenied && (
            <DeviceNotice name="microphone" status="denied" />
          )}
          <ErrorNotice error={createMutation.error} />
          <Button
            label={t('instant.continue')}
            loading={isReserving}
            disabled={!isOnline}
            onPress={reserveLawyer}
          />
        </>
      }
    >
      <Card>
        <ListRow
          compact
          leading={
            <Avatar
              name={lawyer.displayName}
              photoUrl={lawyer.photoUrl}
              online
            />
          }
          title={formatLawyerName(lawyer.displayName)}
          subtitle={t('instant.onlineInArea', {
            area: t(`domain:areas.${area}.name`),
          })}
        />
      </Card>
      <Section label={t('instant.type')}>
        <Column role="radiogroup" aria-label={t('instant.type')}>
          {offeredTypes.map(type => (
            <OptionCard
              key={type}
              icon={CONSULTATION_TYPE_ICONS[type]}
              title={t(`domain:consultationTypes.${type}.longName`)}
              subtitle={t('instant.fee', {
                amount: formatAmount(lawyer.fees[type]),
              })}
              selected={type === selectedType}
              onPress={() => setChosenType(type)}
            />
          ))}
        </Column>
      </Section>
      <Notice icon={Timer}>{t('instant.explanation')}</Notice>
    </Screen>
  );
}
