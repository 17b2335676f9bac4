import { useNavigation } from '@react-navigation/native';

/** Returns a function that leaves the call screen for the consultation's messages and documents. */
export function useOpenConsultation(consultationId) {
  const navigation = useNavigation();

  return function openConsultation() {
    const previousRoute = navigation.getState().routes.at(-2);
    if (
      previousRoute?.name === 'ConsultationDetail' &&
      previousRoute.params.consultationId === consultationId
    ) {
      navigation.goBack();
    } else {
      navigation.replace('ConsultationDetail', { consultationId });
    }
  };
}
