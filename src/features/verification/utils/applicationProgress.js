import { practiceSchema, registrationSchema } from '../../profile';

export const APPLICATION_STEPS = [
  'practice',
  'registration',
  'documents',
  'review',
];
export const FILE_KINDS = ['id_card', 'bar_card'];

export const findFile = (files, kind) => files.find(file => file.kind === kind);
export const hasAllFiles = files =>
  FILE_KINDS.every(kind => findFile(files, kind));

/** Returns the first step that still lacks input. */
export function getFirstIncompleteStep(profile, files) {
  if (!practiceSchema.safeParse(profile).success) {
    return 'practice';
  }
  if (!registrationSchema.safeParse(profile).success) {
    return 'registration';
  }
  return hasAllFiles(files) ? 'review' : 'documents';
}
