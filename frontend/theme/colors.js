const SHARED_COLORS = {
  accentFill: '#8A2BE2',
  onAccent: '#FFFFFF',
  // Borders only: its contrast is too low for text.
  outline: '#7C7884',
  // Android draws it behind selected text as given, so it is translucent.
  textSelection: 'rgba(138, 43, 226, 0.4)',
  // Text and controls over artwork are the same in both themes.
  onArtwork: '#FFFFFF',
  onArtworkAccent: '#E2BCFF',
  scrimClear: 'rgba(10, 6, 14, 0)',
  scrimLight: 'rgba(10, 6, 14, 0.55)',
  scrim: 'rgba(10, 6, 14, 0.78)',
  scrimDense: 'rgba(10, 6, 14, 0.94)',
  backdrop: 'rgba(0, 0, 0, 0.64)',
};

export const COLORS = {
  dark: {
    ...SHARED_COLORS,
    background: '#121212',
    surface: '#1C1B1F',
    surfaceRaised: '#28262C',
    surfaceSelected: '#33204A',
    // Looks like surfaceRaised on the background, and also suits the header gradient.
    surfaceTint: 'rgba(235, 225, 255, 0.1)',
    headerGradient: '#4C1E6E',
    textPrimary: '#FFFFFF',
    textSecondary: '#B3B3B3',
    accent: '#CF8DFF',
    danger: '#FF8080',
    warning: '#FFC14D',
    success: '#5FDD8E',
  },
  light: {
    ...SHARED_COLORS,
    background: '#F7F5F2',
    surface: '#FFFFFF',
    surfaceRaised: '#ECE8E4',
    surfaceSelected: '#EFE0FA',
    surfaceTint: 'rgba(60, 40, 20, 0.09)',
    headerGradient: '#EFE0FA',
    textPrimary: '#17141A',
    textSecondary: '#5A5560',
    accent: '#7420B0',
    danger: '#B3202C',
    warning: '#7A4F00',
    success: '#146B38',
  },
};
