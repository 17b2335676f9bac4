/** Whether the server permits the current user to perform `action` now. */
export function isActionPermitted(consultation, action) {
  return consultation.actions.includes(action);
}

/** Whether the consultation has, or once had, `status`. */
export function hasReachedStatus(consultation, status) {
  return consultation.timeline.some(entry => entry.status === status);
}

/** Whether the consultation is an accepted video or voice call that has not ended. */
export function hasOpenCall({ type, status }) {
  return type !== 'message' && ['confirmed', 'in_progress'].includes(status);
}

/** Returns each timeline entry with its key under `timeline`. A second request is a reschedule. */
export function listTimelineEvents({ timeline }) {
  return timeline.map(({ status, at }, index) => {
    const isReschedule =
      status === 'pending_confirmation' &&
      timeline[index - 1]?.status === 'confirmed';
    return { name: isReschedule ? 'rescheduled' : status, at };
  });
}
