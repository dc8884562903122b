export const PHONE_INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

const PHONE_WIDTH = 390;
const PHONE_HEIGHT = 844;
const BEZEL_WIDTH = 8;
const SCREEN_RADIUS = 46;

export const createPageStyles = ({ tw, colors }) => ({
  fill: tw`flex-1`,
  page: tw`flex-1 bg-background`,
  widePage: tw`w-full max-w-[1520px] flex-1 flex-row self-center`,
  simulatorPane: tw`grow justify-center py-4 pl-4`,
  simulatorContent: tw`grow gap-2`,
  columnsContent: tw`max-h-[920px]`,
  phonePane: tw`justify-center p-4`,

  header: tw`flex-row flex-wrap items-baseline gap-x-3`,
  tagline: tw`shrink`,
  links: tw`flex-row flex-wrap items-center gap-x-0.5`,
  linksLabel: tw`mr-2`,
  link: tw`min-h-6 justify-center rounded-full px-2`,
  currentLink: tw`bg-surfaceRaised`,

  phoneCase: {
    ...tw`flex-1 bg-black`,
    maxHeight: PHONE_HEIGHT + 2 * BEZEL_WIDTH,
    padding: BEZEL_WIDTH,
    borderRadius: SCREEN_RADIUS + BEZEL_WIDTH,
    boxShadow: `0 0 0 2px ${colors.border}, 0 12px 28px ${colors.black}47`,
  },
  phoneScreen: {
    ...tw`flex-1 overflow-hidden bg-background`,
    width: PHONE_WIDTH,
    borderRadius: SCREEN_RADIUS,
  },
  statusBar: {
    ...tw`absolute inset-x-0 top-0 flex-row items-center justify-between px-8`,
    height: PHONE_INSETS.top,
    pointerEvents: 'none',
  },
  statusIcons: tw`w-16 flex-row items-center justify-center gap-1`,
  island: tw`h-7 w-26 rounded-full bg-black`,
  homeBar: {
    ...tw`absolute bottom-2 h-1.25 w-34 self-center rounded-full bg-text`,
    pointerEvents: 'none',
  },
  phoneOff: tw`flex-1 items-center justify-center gap-4 bg-black`,

  // No wider than the 16-point margin of the app's screens, so it covers none of their content.
  handle: tw`absolute right-0 top-[44%] h-18 w-4 items-end justify-center`,
  handleTab: tw`h-12 w-3 items-center justify-center rounded-l-lg bg-surfaceRaised`,
  sheetBar: tw`flex-row items-center justify-between pl-4 pr-2`,
  sheetContent: tw`px-4 pb-4`,

  message: tw`max-w-xl flex-1 justify-center gap-3 self-center p-6`,
});
