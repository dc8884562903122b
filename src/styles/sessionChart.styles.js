export const createSessionChartStyles = ({ tw }) => ({
  chart: tw`gap-1`,
  readout: tw`min-h-6 flex-row flex-wrap items-center justify-between gap-x-2`,
  valueLabel: tw`absolute left-0 w-6 text-right`,
  timeLabel: tw`absolute bottom-0 w-16 text-center`,
  pauseLabel: tw`absolute w-12 text-center`,
  legend: tw`flex-row flex-wrap gap-x-2.5 gap-y-1`,
  legendItem: tw`flex-row items-center gap-1`,
  correctSymbol: tw`h-2 w-2 rounded-full bg-accent`,
  slowSymbol: tw`h-2 w-2 rounded-full border border-textMuted`,
  trendSymbol: tw`h-0.5 w-3 rounded-full bg-text`,
  bestRunSymbol: tw`h-3 w-2.5 border-b-4 border-warning bg-warningSurface`,
});
