export const PLOT_HEIGHT = 96;

export const createTrendsStyles = ({ tw }) => ({
  card: tw`gap-2 py-3`,
  header: tw`flex-row flex-wrap items-center justify-between gap-x-2`,

  chart: tw`-mx-2`,
  plot: { height: PLOT_HEIGHT },
  selectedColumn: tw`absolute inset-y-0 rounded-xl bg-surfaceRaised opacity-60`,
  firstWeekHint: tw`absolute inset-y-0 left-0 justify-center px-6`,
  centeredText: tw`text-center`,
  valueLabel: tw`absolute w-12 text-center`,
  axis: tw`flex-row border-t border-border py-1`,
  axisColumn: tw`flex-1 items-center`,
});
