import { useConsultationQuery } from '../../consultations';
import { ConsultationCall } from '../components/ConsultationCall';
import { LoadingCall } from '../components/LoadingCall';

export function CallScreen({ route, navigation }) {
  const { consultationId, autoJoin = false } = route.params;
  const query = useConsultationQuery(consultationId);

  return query.data ? (
    <ConsultationCall
      key={consultationId}
      consultation={query.data}
      autoJoin={autoJoin}
      onAutoJoinHandled={() => navigation.setParams({ autoJoin: false })}
    />
  ) : (
    <LoadingCall query={query} />
  );
}
