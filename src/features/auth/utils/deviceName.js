import { modelName } from 'expo-device';

const MAX_DEVICE_NAME_LENGTH = 100;

/** Uses the model, because the name that owners give a phone often contains their own. */
export function getDeviceName() {
  return (modelName ?? '').slice(0, MAX_DEVICE_NAME_LENGTH);
}
