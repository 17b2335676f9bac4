import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';

import { AREA_ICONS } from '../../../config/icons';

/** `area` is null for an undecided draft. */
export function getAreaIcon(area) {
  return area ? AREA_ICONS[area] : CircleQuestionMark;
}
