import { useTranslation } from 'react-i18next';

import { Avatar, ScreenHeader, useLayoutSize } from '../../../components';
import { useFormatters } from '../../../hooks/useFormatters';
import { useCounterpart } from '../hooks/useCounterpart';
import { hasOpenCall, isActionPermitted } from '../utils/consultationState';
import { JoinButton } from './JoinButton';
import { JoinWindowNote } from './JoinWindowNote';

/** The other participant, the time, and the Join button of an open call. */
export function ConsultationHeader({ consultation, below }) {
  const { t } = useTranslation('consultations');
  const { formatDayAndTime, formatTurkiyeTime } = useFormatters();
  const { isNarrow } = useLayoutSize();
  const { name, avatarName, photoUrl } = useCounterpart(consultation);
  const { start } = consultation;
  const times = [formatDayAndTime(start), formatTurkiyeTime(start)];
  const showsJoinButton = hasOpenCall(consultation);
  const showsAvatar = !showsJoinButton || !isNarrow;

  return (
    <ScreenHeader
      title={name}
      subtitle={times.filter(Boolean).join('\n')}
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
            icon={null}
          />
        )
      }
      below={
        <>
          {showsJoinButton && !isActionPermitted(consultation, 'join') && (
            <JoinWindowNote consultation={consultation} />
          )}
          {below}
        </>
      }
    />
  );
}
