import { CARD_SIZE } from '../theme/cardThemes';

export const createShareScreenStyles = ({ tw }) => ({
  chooser: tw`-mx-4 min-h-72 grow basis-72 justify-center gap-1`,
  pager: tw`flex-1 justify-center overflow-hidden`,
  pages: tw`flex-row`,
  preview: tw`items-center justify-center overflow-hidden rounded-hero`,
  card: CARD_SIZE,
  indicators: tw`flex-row justify-center px-4`,
  indicator: tw`min-h-12 min-w-18 items-center justify-center gap-1.5 px-2`,
  indicatorMark: tw`h-1.5 w-1.5 rounded-full bg-textMuted`,
  selectedIndicatorMark: tw`w-6 bg-accent`,
  actions: tw`flex-row flex-wrap gap-3`,
  action: tw`min-w-32 grow px-3`,
});

export const createCardPartStyles = ({ tw }) => ({
  brand: tw`flex-row items-center gap-2`,
  quantity: tw`flex-row items-baseline gap-1.5`,
  statLabel: tw`flex-row items-center gap-1.5`,
  centeredStat: tw`items-center`,
  statRow: tw`flex-row justify-between`,
  sparkline: tw`gap-1`,
  sparklineHeader: tw`flex-row justify-between`,
});

export const createPosterCardStyles = ({ tw }) => ({
  card: tw`flex-1 gap-0 rounded-none px-10 py-9`,
  lead: tw`flex-1 justify-end pb-6`,
  leadTitle: tw`flex-row items-center gap-4`,
  raisedLeadTitle: tw`-mt-6`,
  recordTag: tw`flex-row items-center gap-1.5 rounded-full bg-warningSurface px-4 py-1.5`,
  details: tw`mb-8 gap-5`,
});

export const createDialCardStyles = ({ tw, colors }) => ({
  card: { ...tw`flex-1`, backgroundColor: colors.background },
  header: tw`flex-row items-center justify-between px-8 pt-7`,
  dial: tw`flex-1 items-center justify-center`,
  dialCenter: tw`absolute inset-0 items-center justify-center pb-4`,
  dialLabel: tw`-mt-3`,
  panel: tw`m-4 mt-0 gap-3 rounded-hero bg-heroEnd px-7 pb-5 pt-4`,
});

export const createCourtCardStyles = ({ tw, colors }) => {
  const lineColor = { borderColor: colors.border };
  return {
    card: { ...tw`flex-1 px-7`, backgroundColor: colors.background },
    margin: tw`h-17 items-center justify-center`,
    court: { ...tw`flex-1 border-[3px]`, ...lineColor, backgroundColor: colors.surface },
    sidelines: { ...tw`absolute inset-x-5 inset-y-0 border-l-[3px] border-r-[3px]`, ...lineColor },
    backAlley: tw`h-6`,
    serviceCourts: { ...tw`flex-1 flex-row border-b-[3px] border-t-[3px] px-5`, ...lineColor },
    serviceCourt: tw`flex-1 items-center justify-center pb-2`,
    leadCourt: tw`bg-lime`,
    centerLine: { width: 3, backgroundColor: colors.border },
    forecourt: tw`h-44 items-center justify-center`,
    netPost: { ...tw`absolute h-4 w-4 rounded-full`, backgroundColor: colors.border },
    leftNetPost: tw`-left-2.5`,
    rightNetPost: tw`-right-2.5`,
  };
};
