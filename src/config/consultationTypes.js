/** Consultation type identifiers, in display order. */
export const CONSULTATION_TYPES = ['video', 'voice', 'message'];
