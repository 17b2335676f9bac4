import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import { Avatar, ScreenHeader } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../hooks/useCounterpart';
import { hasOpenCall } from '../utils/consultationState';
import { JoinButton } from './JoinButton';

const MIN_WIDTH_FOR_AVATAR_AND_BUTTON = 375;

/** The other participant, the time, and either the Join button or the final status. */
export function ConsultationHeader({ consultation, below }) {
  const { t } = useTranslation('consultations');
  const { formatDayAndTime } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const { start, status, endReason } = consultation;
  const time = formatDayAndTime(start);
  const showsJoinButton = hasOpenCall(consultation);
  const showsAvatar =
    !showsJoinButton || width / fontScale >= MIN_WIDTH_FOR_AVATAR_AND_BUTTON;

  return (
    <ScreenHeader
      title={name}
      subtitle={endReason ? `${time} · ${t(`statuses.${status}`)}` : time}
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
