import { courtCardTheme, dialCardTheme, posterCardTheme } from '../../theme/cardThemes';
import CourtCard from './CourtCard';
import DialCard from './DialCard';
import PosterCard from './PosterCard';

/** `leadKey` names the stat that a layout puts first. */
export const CARD_LAYOUTS = [
  { name: 'Poster', leadKey: 'swings', theme: posterCardTheme, Component: PosterCard },
  { name: 'Dial', leadKey: 'pronation', theme: dialCardTheme, Component: DialCard },
  { name: 'Court', leadKey: 'speed', theme: courtCardTheme, Component: CourtCard },
];
