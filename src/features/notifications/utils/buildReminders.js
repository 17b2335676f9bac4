import { getServerNow } from '../../../api/serverClock';

/** iOS keeps at most this many scheduled notifications per app. */
export const MAX_SCHEDULED_REMINDER_COUNT = 64;

/**
 * Returns the local notifications for the future reminders of `consultations`, earliest first.
 * Each `date` is on the device's clock, which may differ from the server's.
 *
 * @param {import('i18next').TFunction} t Bound to the `notifications` namespace.
 */
export function buildReminders(consultations, t) {
  const deviceNow = Date.now();
  const clockOffsetMs = getServerNow() - deviceNow;

  return consultations
    .flatMap(({ id, reminders }) =>
      reminders.map(({ kind, at }) => ({
        id: `${id}/${kind}`,
        title: t(`kinds.${kind}.title`),
        body: t(`kinds.${kind}.body`),
        date: new Date(Date.parse(at) - clockOffsetMs),
        payload: { consultationId: id },
      })),
    )
    .filter(({ date }) => date > deviceNow)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_SCHEDULED_REMINDER_COUNT);
}
