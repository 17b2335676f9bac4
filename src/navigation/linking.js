import { getStateFromPath } from '@react-navigation/native';

const CONSULTATION_PATH = /^\/?consultations\/[0-9a-f-]{36}$/;

/** Opens terazi://consultations/<id>. Any other link only opens the app. */
export const linking = {
  prefixes: ['terazi://'],
  config: {
    initialRouteName: 'Tabs',
    screens: { ConsultationDetail: 'consultations/:consultationId' },
  },
  getStateFromPath: (path, config) =>
    CONSULTATION_PATH.test(path) ? getStateFromPath(path, config) : undefined,
};
