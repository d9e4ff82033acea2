export const lightColors = {
  background: '#E9ECE7',
  surface: '#FFFFFF',
  surfaceMuted: '#F3F5F2',
  surfaceSelected: '#E4EBE2',
  textPrimary: '#1C211E',
  textSecondary: '#59625C',
  border: '#D6DCD5',
  controlBorder: '#7D877F',
  primary: '#1C211E',
  onPrimary: '#FFFFFF',
  labelBackground: '#FFD23F',
  labelEdge: '#DDB022',
  labelText: '#1D1A0E',
  matchHighlight: '#FFE48C',
  danger: '#B3361A',
  dangerSurface: '#FBECE7',
  warningSurface: '#FFF6D9',
  scrim: 'rgba(12, 15, 13, 0.5)',
};

export type ColorName = keyof typeof lightColors;
export type Colors = Record<ColorName, string>;

export const darkColors: Colors = {
  background: '#141715',
  surface: '#1C201E',
  surfaceMuted: '#242926',
  surfaceSelected: '#2B332E',
  textPrimary: '#E8ECE8',
  textSecondary: '#A3ACA5',
  border: '#2F3632',
  controlBorder: '#6B756E',
  primary: '#E8ECE8',
  onPrimary: '#141715',
  labelBackground: '#F4CA3C',
  labelEdge: '#C9A021',
  labelText: '#1D1A0E',
  matchHighlight: '#5D5327',
  danger: '#FF9573',
  dangerSurface: '#3A231C',
  warningSurface: '#332E19',
  scrim: 'rgba(0, 0, 0, 0.65)',
};
