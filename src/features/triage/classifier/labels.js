import { AREAS } from '../../../config/areas.js';

export const OFF_TOPIC = 'off_topic';

/** The model's outputs. An area has the same index here as in `AREAS`. */
export const LABELS = [...AREAS, OFF_TOPIC];
