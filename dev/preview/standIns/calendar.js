function formatTimestamp(date) {
  return date.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Downloads the event as an iCalendar file. */
export const calendar = {
  async openEventForm({ title, notes, startDate, endDate }) {
    const lines = [
      'BEGIN:VCALENDAR',
      'VERSION:2.0',
      'PRODID:-//Terazi//Preview//EN',
      'BEGIN:VEVENT',
      `UID:${crypto.randomUUID()}`,
      `DTSTAMP:${formatTimestamp(new Date())}`,
      `DTSTART:${formatTimestamp(startDate)}`,
      `DTEND:${formatTimestamp(endDate)}`,
      `SUMMARY:${title}`,
      `DESCRIPTION:${notes}`,
      'END:VEVENT',
      'END:VCALENDAR',
    ];
    const link = document.createElement('a');
    link.href = `data:text/calendar,${encodeURIComponent(lines.join('\r\n'))}`;
    link.download = 'event.ics';
    link.click();
    return true;
  },
};
