/** Colours that do not change with the system's colour scheme. */
const fixedColors = {
  heroStart: '#13634A',
  heroEnd: '#0A3024',
  lime: '#CDF45A',
  night: '#08120F',
  white: '#FFFFFF',
  black: '#000000',
  zone1: '#6FA8DC',
  zone2: '#4FD1B0',
  zone3: '#F2D24B',
  zone4: '#FF9F45',
  zone5: '#FF5C6C',
  backdrop: '#000000A6',
};

export const darkColors = {
  ...fixedColors,
  background: '#08120F',
  surface: '#12201B',
  surfaceRaised: '#1C2E27',
  border: '#2A4037',
  text: '#F2F7F3',
  textMuted: '#9DB2A8',
  accent: '#CDF45A',
  button: '#CDF45A',
  onButton: '#08120F',
  forehand: '#5CC8FF',
  backhand: '#B79CFF',
  swings: '#4FD1B0',
  speed: '#FFC24D',
  warning: '#FFC24D',
  warningSurface: '#2E2C18',
  heartRate: '#FF7A85',
  destructive: '#FF7A85',
  destructiveSurface: '#331E1F',
};

export const lightColors = {
  ...fixedColors,
  background: '#F3F6F1',
  surface: '#FFFFFF',
  surfaceRaised: '#E7EDE5',
  border: '#D3DDD3',
  text: '#0C1A15',
  textMuted: '#52665D',
  accent: '#3B7300',
  button: '#0E4D38',
  onButton: '#FFFFFF',
  forehand: '#0A6FB0',
  backhand: '#6B46D1',
  swings: '#0B7A5C',
  speed: '#935C00',
  warning: '#935C00',
  warningSurface: '#F8EDD6',
  heartRate: '#C72C41',
  destructive: '#C72C41',
  destructiveSurface: '#FDEEEF',
};

/** For content on the green gradient, in either colour scheme. */
export const heroColors = {
  ...darkColors,
  textMuted: '#BFD9CC',
  surfaceRaised: '#FFFFFF26',
  warningSurface: '#08120F73',
};
