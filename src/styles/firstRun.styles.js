export const createFirstRunStyles = ({ tw }) => ({
  screen: tw`flex-1 bg-background`,

  header: tw`min-h-12 flex-row items-center justify-between px-2`,
  brand: tw`px-3`,
  progress: tw`flex-row gap-1.5 px-3`,
  progressDot: tw`h-2 w-2 rounded-full bg-border`,
  currentProgressDot: tw`w-6 bg-accent`,

  content: tw`grow gap-4 px-4 pb-4`,
  illustrationCard: tw`min-h-32 grow p-0`,
  artwork: tw`absolute inset-0`,
  text: tw`gap-2 px-1`,
  actions: tw`flex-row flex-wrap gap-2 px-4 pt-2`,
  primaryAction: tw`grow-2`,
  secondaryAction: tw`grow px-4`,
});
