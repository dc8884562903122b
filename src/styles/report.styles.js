export const createReportStyles = ({ tw }) => ({
  badges: tw`flex-row flex-wrap gap-1.5`,
  heroTotals: tw`flex-row items-center gap-3`,
  heroSwings: tw`flex-1`,
  statGrid: tw`flex-row flex-wrap gap-y-2`,
  statGridCell: tw`w-1/2`,
  statRow: tw`flex-row flex-wrap justify-between gap-2`,
  leadingStatRow: tw`flex-row flex-wrap gap-x-8 gap-y-2`,
  headerAction: tw`-my-3 -mr-2.5`,

  coaching: tw`gap-1 rounded-2xl bg-surfaceRaised p-3`,
  coachingHeader: tw`flex-row items-center gap-1.5`,
  placeholder: tw`items-center gap-1 rounded-2xl border border-dashed border-border p-4`,
  placeholderText: tw`text-center`,

  ratioBar: tw`h-3 flex-row gap-1`,
  forehandSegment: tw`min-w-3 rounded-full bg-forehand`,
  backhandSegment: tw`min-w-3 rounded-full bg-backhand`,
  emptySegment: tw`flex-1 rounded-full bg-surfaceRaised`,
  sides: tw`flex-row gap-3`,
  forehandSide: tw`flex-1`,
  backhandSide: tw`flex-1 items-end`,

  meters: tw`gap-2`,
  meter: tw`flex-row items-center gap-2`,
  meterLabel: tw`w-28 flex-row flex-wrap items-baseline gap-x-1.5`,
  meterTrack: tw`h-2.5 flex-1 overflow-hidden rounded-full bg-surfaceRaised`,
  meterFill: tw`h-2.5 min-w-2.5 rounded-full`,
  meterValue: tw`min-w-13 text-right`,

  healthStatus: tw`flex-row items-center gap-2 px-1 py-1`,
  healthStatusText: tw`flex-1`,
});
