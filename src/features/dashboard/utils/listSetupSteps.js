import { hasAnyFee } from '../../profile';

/** Returns what a lawyer needs before clients can book: `{ name, isDone, routeName, params? }` each. */
export function listSetupSteps({ verification, fees }, { blocks }) {
  return [
    {
      name: verification === 'rejected' ? 'correction' : 'application',
      isDone: ['submitted', 'verified'].includes(verification),
      routeName: 'Application',
    },
    {
      name: 'hours',
      isDone: blocks.length > 0,
      routeName: 'Availability',
      params: { section: 'hours' },
    },
    {
      name: 'fees',
      isDone: hasAnyFee(fees),
      routeName: 'Availability',
      params: { section: 'fees' },
    },
    {
      name: verification === 'submitted' ? 'review' : 'verification',
      isDone: verification === 'verified',
      routeName: 'Application',
    },
  ];
}
