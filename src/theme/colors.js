/** Each text colour reaches a contrast of 4.5:1 on its surface. */
export const lightColors = {
  background: '#F5F3EE',
  surface: '#FCFBF9',
  surfaceMuted: '#ECE8DE',
  border: '#E2DDD0',
  inputBorder: '#8A8677',
  text: '#0B1B32',
  textMuted: '#5A6270',
  primary: '#0B1B32',
  onPrimary: '#FFFFFF',
  accent: '#C9A84C',
  accentText: '#7F5F0B',
  accentSurface: '#F6EDD2',
  success: '#166534',
  successSurface: '#DFF3E6',
  warning: '#92400E',
  warningSurface: '#FDEFC7',
  danger: '#B42318',
  onDanger: '#FFFFFF',
  dangerSurface: '#FDE4E1',
  info: '#1D4ED8',
  infoSurface: '#E0EAFD',
  online: '#16A34A',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(6, 11, 22, 0.5)',
  shadow: 'rgba(11, 27, 50, 0.1)',
};

export const darkColors = {
  background: '#0A0F1E',
  surface: '#111A33',
  surfaceMuted: '#18254A',
  border: '#223158',
  inputBorder: '#5C6EA0',
  text: '#F3F5F9',
  textMuted: '#9DA8BC',
  primary: '#D4AF37',
  onPrimary: '#221A05',
  accent: '#D4AF37',
  accentText: '#E2C263',
  accentSurface: '#2B2A26',
  success: '#5BDDA5',
  successSurface: '#12332F',
  warning: '#FBC64B',
  warningSurface: '#352D1C',
  danger: '#FCA5A5',
  onDanger: '#3B0A0A',
  dangerSurface: '#3A2030',
  info: '#93BBFD',
  infoSurface: '#172C57',
  online: '#34D399',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.65)',
  shadow: 'rgba(0, 0, 0, 0.35)',
};

/** Gradients are the same in both themes. */
export const gradients = {
  hero: ['#122548', '#0A1428', '#060B16'],
  avatar: ['#25427C', '#101D3F'],
};

/** Call controls always sit on the hero gradient or on video. */
export const callColors = {
  accept: '#15803D',
  hangUp: '#DC2626',
  control: 'rgba(255, 255, 255, 0.14)',
  onControl: '#FFFFFF',
  activeControl: '#FFFFFF',
  onActiveControl: '#0B1B32',
  panel: 'rgba(22, 28, 42, 0.92)',
};

/** The colour tokens of each value of a `tone` prop. */
export const tones = {
  neutral: { foreground: 'textMuted', background: 'surfaceMuted' },
  accent: { foreground: 'accentText', background: 'accentSurface' },
  success: { foreground: 'success', background: 'successSurface' },
  warning: { foreground: 'warning', background: 'warningSurface' },
  danger: { foreground: 'danger', background: 'dangerSurface' },
  info: { foreground: 'info', background: 'infoSurface' },
};
