/** The brand mark, shared by the illustrations and the app icon. */
export const SHUTTLECOCK_PATHS = {
  skirt:
    'M-12 24L-32 -36Q-33 -47 -24 -47Q-18 -47 -16 -40Q-15 -51 -8 -51Q-1 -51 0 -42Q1 -51 8 -51Q15 -51 16 -40Q18 -47 24 -47Q33 -47 32 -36L12 24Z',
  ribs: 'M-16 -40L-6 24M0 -42V24M16 -40L6 24M-20 0H20',
  cork: 'M-13 27H13V35A13 13 0 0 1 -13 35Z',
};
