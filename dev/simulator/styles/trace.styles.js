export const LIVE_STRIP_HEIGHT = 52;

export const createTraceStyles = ({ tw }) => ({
  card: tw`grow gap-2`,
  header: tw`flex-row flex-wrap items-center justify-between gap-x-3`,
  explanation: tw`mt-1 min-h-10`,
  swingPlot: tw`min-h-56 grow`,
  // Out of the layout flow, so that a drawn size never keeps its container from shrinking.
  canvas: tw`absolute left-0 top-0`,
  liveStrip: tw`flex-row items-center gap-3 rounded-xl bg-background px-3 py-1`,
  livePlot: { ...tw`flex-1`, height: LIVE_STRIP_HEIGHT },
});
