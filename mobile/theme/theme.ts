export const theme = {
  colors: {
    background: '#121212',
    card: '#1e1e1e',
    border: '#2a2a2a',
    /** Inactive parts of controls and diagrams. Never text. */
    track: '#3a3a3a',
    overlay: 'rgba(0, 0, 0, 0.7)',
    text: '#ffffff',
    textSecondary: '#aaaaaa',
    accent: '#ffc300',
    accentSurface: '#3a3113',
    onAccent: '#121212',
    rest: '#5ac8fa',
    success: '#4ade80',
    danger: '#ff7b72',
    dangerSurface: '#38201e',
  },
  /** The keys of the map that `loadFonts` loads. */
  fonts: {
    regular: 'Saira_400Regular',
    semiBold: 'Saira_600SemiBold',
    display: 'SairaCondensed_700Bold',
  },
  spacing: { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 32 },
  radius: { control: 6, card: 10, sheet: 20 },
  /** Minimum width and height of a touch target, in points. */
  touchTarget: 44,
  opacity: { pressed: 0.6, disabled: 0.4 },
} as const
