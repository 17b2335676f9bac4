import { Badge } from '../../../components';
import { useElapsedTime } from '../hooks/useElapsedTime';

export function ElapsedTimeBadge({ connectedAt }) {
  return (
    <Badge
      accessible
      role="timer"
      label={useElapsedTime(connectedAt)}
      tabular
    />
  );
}
