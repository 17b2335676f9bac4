import { ConsultationDetailScreen } from './screens/ConsultationDetailScreen';
import { ConsultationsScreen } from './screens/ConsultationsScreen';

export { CompleteButton } from './components/CompleteButton';
export { ConsultationSummary } from './components/ConsultationSummary';
export { ConsultationSync } from './components/ConsultationSync';
export { DeadlineBadge } from './components/DeadlineBadge';
export { NextConsultationCard } from './components/NextConsultationCard';
export { RequestActions } from './components/RequestActions';
export { StatusCard } from './components/StatusCard';
export {
  useCancelConsultation,
  useConfirmConsultation,
  useCreateConsultation,
  useDeclineConsultation,
  usePayConsultation,
  useRescheduleConsultation,
} from './hooks/consultationMutations';
export { useConsultationQuery } from './hooks/useConsultationQuery';
export { useConsultationRows } from './hooks/useConsultationRows';
export { useConsultationsQuery } from './hooks/useConsultationsQuery';
export { useCounterpart } from './hooks/useCounterpart';
export { useStoreConsultation } from './hooks/useStoreConsultation';
export { getConsultationQueryKey } from './utils/consultationCache';
export { hasReachedStatus, isActionPermitted } from './utils/consultationState';

export const consultationsTabs = { Consultations: ConsultationsScreen };
export const consultationsScreens = {
  ConsultationDetail: ConsultationDetailScreen,
};
