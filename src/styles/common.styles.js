export const createCommonStyles = ({ tw }) => ({
  fill: tw`flex-1`,
  shrinkable: tw`shrink`,
  centeredText: tw`text-center`,
  pressed: tw`opacity-60`,
  disabled: tw`opacity-40`,

  button: tw`min-h-13 max-w-full flex-row items-center justify-center gap-2 rounded-full px-6 py-2`,
  iconButton: tw`min-h-touch min-w-touch items-center justify-center rounded-full`,
  inputOutline: tw`rounded-2xl`,

  card: tw`gap-3 rounded-card bg-surface p-4`,
  cardHeader: tw`flex-row flex-wrap items-center justify-between gap-x-3`,
  hero: tw`gap-3 overflow-hidden rounded-hero p-4`,
  backdrop: tw`absolute inset-0`,

  chip: tw`flex-row items-center gap-1 rounded-full bg-warningSurface px-2 py-1`,
  quantity: tw`flex-row flex-wrap items-baseline gap-x-1`,
  iconCaption: tw`flex-row gap-2 px-1`,
  ringCenter: tw`absolute inset-0 items-center justify-center`,

  banner: tw`rounded-card p-3.5`,
  bannerRow: tw`flex-row items-start`,
  bannerMessage: tw`flex-1 flex-row gap-2.5`,
  bannerDismissal: tw`-mr-2.5 -mt-2.5`,
  bannerAction: tw`-mb-2.5 ml-6 min-h-touch min-w-touch justify-center self-start p-2`,

  toast: tw`mx-4 rounded-2xl`,

  state: tw`grow items-center justify-center gap-3 py-6`,
  stateTitle: tw`max-w-62 text-center`,
  stateMessage: tw`max-w-72 text-center`,
  stateAction: tw`mt-3`,
  illustration: tw`mb-3 aspect-square max-h-48 min-h-28 grow basis-28 items-center justify-center rounded-full bg-surface`,

  screen: tw`flex-1 bg-background`,
  screenContent: tw`grow gap-3 px-4`,
  titleBar: tw`flex-row flex-wrap items-center justify-between gap-x-3 px-4 pb-2 pt-3`,
  navigationBar: tw`min-h-14 flex-row items-center px-2 py-1`,
  navigationBarSide: tw`min-w-touch flex-1 flex-row`,
  navigationBarActions: tw`min-w-touch flex-1 flex-row justify-end`,
  navigationBarTitle: tw`shrink text-center`,
});
