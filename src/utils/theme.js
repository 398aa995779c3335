export const palettes = {
  light: {
    scheme: 'light',
    page: '#F5F5F5',
    card: '#FFFFFF',
    well: '#EEEFF1',
    hairline: '#E2E3E5',
    outline: '#C4C7CA',
    ink: '#1A1A1A',
    onInk: '#FFFFFF',
    muted: '#5F6368',
    hint: '#72767C',
    accent: '#1B5BCC',
    accentSoft: '#E4EDFC',
    danger: '#C0261B',
    dangerSoft: '#FDECEA',
    scrim: 'rgba(18, 19, 22, 0.5)',
    lift: '0 4px 12px rgba(0, 0, 0, 0.2)',
    states: {
      undecided: { solid: '#D92D20', onSolid: '#FFFFFF', soft: '#FDECEA', text: '#B42318' },
      onHold: { solid: '#F5A623', onSolid: '#1A1A1A', soft: '#FFF2D4', text: '#875200' },
      done: { solid: '#557A65', onSolid: '#FFFFFF', soft: '#E6EFE9', text: '#3F6450' },
    },
  },
  dark: {
    scheme: 'dark',
    page: '#121316',
    card: '#1C1E22',
    well: '#2A2D33',
    hairline: '#2E3138',
    outline: '#484C54',
    ink: '#F0F1F2',
    onInk: '#121316',
    muted: '#A6ABB2',
    hint: '#8B9097',
    accent: '#8AB4FF',
    accentSoft: '#1D2B45',
    danger: '#FF8F87',
    dangerSoft: '#3B1F1E',
    scrim: 'rgba(0, 0, 0, 0.7)',
    lift: '0 4px 12px rgba(0, 0, 0, 0.6)',
    states: {
      undecided: { solid: '#F4665C', onSolid: '#121316', soft: '#3B1F1E', text: '#FF8F87' },
      onHold: { solid: '#F5B53F', onSolid: '#121316', soft: '#382C14', text: '#F7C566' },
      done: { solid: '#8DB09B', onSolid: '#121316', soft: '#222F28', text: '#A3C4B0' },
    },
  },
};

export const space = { xs: 4, sm: 8, md: 12, gutter: 16, lg: 24 };
export const corner = { tile: 12, field: 16, card: 24, pill: 999 };
export const size = { touch: 44, control: 48, addButton: 56, tabBar: 56 };

export const typeface = {
  regular: 'WorkSans_400Regular',
  semibold: 'WorkSans_600SemiBold',
  bold: 'WorkSans_700Bold',
};

export const typeScale = {
  display: { fontFamily: typeface.bold, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: typeface.semibold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: typeface.semibold, fontSize: 16, lineHeight: 21 },
  body: { fontFamily: typeface.regular, fontSize: 16, lineHeight: 23 },
  detail: { fontFamily: typeface.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: typeface.semibold, fontSize: 13, lineHeight: 18 },
  note: { fontFamily: typeface.regular, fontSize: 12, lineHeight: 16 },
  tag: { fontFamily: typeface.semibold, fontSize: 11, lineHeight: 16 },
};

export const STATE_ICONS = { undecided: 'flag', onHold: 'pause', done: 'checkmark-sharp' };

export const TAG_ICONS = {
  lapTime: 'stopwatch-outline',
  raceResult: 'trophy-outline',
  maintenance: 'build-outline',
  part: 'cog-outline',
  circuit: 'map-outline',
  other: 'pricetag-outline',
};
