export const consultationsScreens = {};
export const consultationsTabs = { Consultations: () => null };
export const ConsultationSync = () => null;
