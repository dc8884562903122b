export const createCalendarStyles = ({ tw }) => ({
  todayButton: tw`-my-1 min-h-touch min-w-touch justify-center px-1`,

  streaks: tw`flex-row flex-wrap gap-3`,
  streak: tw`min-w-32 grow py-3`,
  streakIcon: tw`absolute right-3 top-4`,

  monthCard: tw`gap-0 px-1 py-3`,
  fullWidthMonthCard: tw`-mx-4`,
  monthHeader: tw`mb-2 flex-row items-center px-1`,
  monthTitles: tw`flex-1`,
  centeredText: tw`text-center`,
  week: tw`flex-row`,
  weekdayName: tw`mb-1 flex-1 text-center`,

  cell: tw`min-h-12 flex-1 items-center justify-center`,
  tile: tw`h-10 w-10 items-center justify-center rounded-full border-2 border-transparent`,
  trainingTile: tw`bg-surfaceRaised`,
  todayTile: tw`border-button`,
  selectedTile: tw`bg-button`,
  streakBand: tw`absolute h-10 w-1/2 bg-surfaceRaised`,
  leadingBand: tw`left-0`,
  trailingBand: tw`right-0`,
  dots: tw`absolute bottom-0.5 flex-row gap-0.5`,
  dot: tw`h-1.25 w-1.25 rounded-full bg-accent`,
  selectedDot: tw`bg-onButton`,

  dayHeading: tw`mt-2 px-1`,
  emptyDay: tw`flex-row items-center`,
  emptyDayText: tw`flex-1`,
});
