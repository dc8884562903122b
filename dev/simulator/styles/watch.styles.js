import { darkTheme } from '../../../src/theme/themes';

const { tw, colors } = darkTheme;

const SCREEN_WIDTH = 240;
const SCREEN_HEIGHT = 284;
const BEZEL_WIDTH = 7;
const CASE_RADIUS = 62;

export const COUNT_WIDTH = 128;

/** A watch display is black in either colour scheme, and does not follow the phone's text size. */
export const watchTheme = { ...darkTheme, allowsFontScaling: false };

export const watchStyles = {
  case: {
    ...tw`bg-black`,
    padding: BEZEL_WIDTH,
    backgroundColor: colors.border,
    borderRadius: CASE_RADIUS,
    boxShadow: `0 12px 28px ${colors.black}80, inset 0 0 0 1px ${colors.white}33`,
  },
  crown: tw`absolute -right-1.5 top-18 h-11 w-2.5 rounded bg-textMuted`,
  display: {
    ...tw`overflow-hidden bg-black`,
    width: SCREEN_WIDTH,
    height: SCREEN_HEIGHT,
    borderRadius: CASE_RADIUS - BEZEL_WIDTH,
    userSelect: 'none',
  },
  pulse: {
    ...tw`absolute inset-0 border-4 border-lime`,
    borderRadius: CASE_RADIUS,
    boxShadow: `0 0 24px ${colors.lime}, inset 0 0 48px ${colors.lime}80`,
    pointerEvents: 'none',
  },

  fill: tw`flex-1`,
  centeredScreen: tw`flex-1 items-center justify-center gap-2 px-4`,
  row: tw`flex-row items-center justify-between`,
  inline: tw`flex-row items-center gap-1.5`,
  promptMessage: tw`mb-2 text-center`,
  notice: tw`flex-row items-center gap-1.5 self-stretch rounded-xl bg-warningSurface px-2 py-1.5`,
  pill: tw`min-h-touch items-center justify-center self-stretch rounded-full px-3`,

  startScreen: tw`flex-1 items-center px-4 pb-4 pt-4`,
  startButtonArea: tw`my-1.5 flex-1 items-center justify-center self-stretch`,
  startButton: tw`aspect-square h-full items-center justify-center rounded-full bg-button`,
  feedbackButton: tw`-my-2 min-h-touch flex-row items-center gap-1.5 px-3`,

  page: tw`flex-1 justify-between px-4.5 pt-5`,
  countRow: tw`h-22 flex-row items-center justify-between`,
  sideCounts: tw`items-end`,
  verdictArea: tw`h-12 justify-center gap-1.5`,
  verdictDot: tw`h-3 w-3 rounded-full border-2`,
  pageControl: tw`-mt-1.5 min-h-touch flex-row items-center justify-center gap-1.5 self-center px-4`,
  pageDot: tw`h-1.5 w-1.5 rounded-full`,

  controlsPage: tw`flex-1 justify-center gap-2 px-4 pb-1.5 pt-5`,
  controlRow: tw`max-h-28 flex-1 flex-row gap-2`,
  control: tw`flex-1 items-center gap-1`,
  controlTile: tw`flex-1 items-center justify-center self-stretch rounded-[28px]`,
  feedbackRow: tw`min-h-13 flex-row items-center justify-between rounded-3xl bg-surfaceRaised px-4`,
  switchTrack: tw`h-7 w-12 justify-center rounded-full px-1`,
  switchThumb: tw`h-5 w-5 rounded-full`,

  summaryScreen: tw`flex-1 justify-between px-4.5 pb-5 pt-5`,
};
