export const createSessionsStyles = ({ tw }) => ({
  listContent: tw`px-4`,
  listHeader: tw`gap-3`,
  monthHeader: tw`px-1 pb-2 pt-4`,
  watchStatus: tw`flex-row items-center gap-1`,

  swipeable: tw`mb-2 rounded-card`,
  deleteAction: tw`ml-2 min-w-22 items-center justify-center gap-0.5 rounded-card bg-destructive px-3`,

  week: tw`gap-1`,
  weekTotals: tw`flex-row items-end justify-between gap-3`,
  weekSwings: tw`min-w-36 flex-1`,
  weekStats: tw`mt-1 flex-row flex-wrap gap-x-6 gap-y-2`,
  weekBars: tw`shrink flex-row items-end`,
  weekDay: tw`w-4 shrink items-center gap-1`,
  weekBar: tw`w-2.5 rounded bg-accent`,
  restDayBar: tw`h-1 w-2.5 rounded bg-surfaceRaised`,
});
