export const lightColors = {
  background: '#F4F7F4',
  surface: '#FFFFFF',
  surfaceVariant: '#EBF0EC',
  border: '#E0E7E1',
  heading: '#172B4D',
  text: '#1F2937',
  secondaryText: '#56655D',
  primary: '#187A38',
  onPrimary: '#FFFFFF',
  accent: '#28A745',
  warningAccent: '#F59E0B',
  inverseSurface: '#111813',
  inverseSurfaceVariant: '#303632',
  inverseHeading: '#FFFFFF',
  inverseText: '#B4C2B8',
  inverseAccent: '#4BE585',
  onInverseAccent: '#06210F',
  inverseWarning: '#FBC767',
  success: '#14602D',
  successContainer: '#E0F3E5',
  warning: '#8A4308',
  warningContainer: '#FEF3C7',
  info: '#1550B0',
  infoContainer: '#DFEBFE',
  tertiary: '#6429C9',
  tertiaryContainer: '#F1E7FF',
  error: '#B92532',
  onError: '#FFFFFF',
  errorContainer: '#FDE8EA',
  selectedSegment: '#FFFFFF',
  switchTrack: '#84938A',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.55)',
};

export type Colors = typeof lightColors;

export type ColorRole = keyof Colors;

export const darkColors: Colors = {
  background: '#0C120E',
  surface: '#161F19',
  surfaceVariant: '#212D25',
  border: '#29362D',
  heading: '#F1F6F2',
  text: '#E2EAE4',
  secondaryText: '#9DB0A3',
  primary: '#45D67B',
  onPrimary: '#06210F',
  accent: '#45D67B',
  warningAccent: '#F5B23B',
  inverseSurface: '#26352B',
  inverseSurfaceVariant: '#424F46',
  inverseHeading: '#FFFFFF',
  inverseText: '#B4C2B8',
  inverseAccent: '#4BE585',
  onInverseAccent: '#06210F',
  inverseWarning: '#FBC767',
  success: '#8BEBB0',
  successContainer: '#163722',
  warning: '#FBC767',
  warningContainer: '#3A2B0E',
  info: '#96BFFF',
  infoContainer: '#16294A',
  tertiary: '#C9ABFF',
  tertiaryContainer: '#2C1E4A',
  error: '#FF949C',
  onError: '#3E1A1E',
  errorContainer: '#3E1A1E',
  selectedSegment: '#3A4B40',
  switchTrack: '#5F7166',
  switchThumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

/** Black on white in both themes, for QR codes and signatures. */
export const printColors = { paper: '#FFFFFF', ink: '#000000' };

export const logoColors = {
  tile: lightColors.primary,
  slip: lightColors.surface,
  ink: lightColors.heading,
  clockHands: lightColors.accent,
};

/** Text colours with the container that each is readable on. */
export const TONES = {
  neutral: { foreground: 'secondaryText', background: 'surfaceVariant' },
  primary: { foreground: 'onPrimary', background: 'primary' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  tertiary: { foreground: 'tertiary', background: 'tertiaryContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  inverse: { foreground: 'inverseHeading', background: 'inverseSurfaceVariant' },
  inverseAccent: { foreground: 'onInverseAccent', background: 'inverseAccent' },
} as const satisfies Record<string, { foreground: ColorRole; background: ColorRole }>;

export type Tone = keyof typeof TONES;
