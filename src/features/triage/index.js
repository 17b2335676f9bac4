export { AreaSheet } from './components/AreaSheet';
export { EmergencySheet } from './components/EmergencySheet';
export { useIssueDrafts } from './hooks/useIssueDrafts';

export const triageScreens = {};
