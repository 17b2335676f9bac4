import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../hooks/useCounterpart';
import { hasOpenCall } from '../utils/consultationState';
import { JoinButton } from './JoinButton';

const MIN_WIDTH_FOR_AVATAR_AND_BUTTON = 375;

/** The other participant, the time and status, and the Join button. */
export function ConsultationHeader({ consultation, below }) {
  const { t } = useTranslation('consultations');
  const { formatDay, formatTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const { start, status } = consultation;
  const showsJoinButton = hasOpenCall(consultation);
  const showsAvatar =
    !showsJoinButton || width / fontScale >= MIN_WIDTH_FOR_AVATAR_AND_BUTTON;

  return (
    <ScreenHeader
      title={name}
      subtitle={`${formatDay(start)} ${formatTime(start)} · ${t(`statuses.${status}`)}`}
      leading={
        showsAvatar && (
          <Avatar name={avatarName} photoUrl={photoUrl} size={40} />
        )
      }
      trailing={
        showsJoinButton && (
          <JoinButton
            consultation={consultation}
            size="small"
            label={t('join.shortLabel')}
          />
        )
      }
      below={below}
    />
  );
}
