import { typography } from '../theme/typography';

export const createSettingsStyles = ({ tw }) => ({
  fill: tw`flex-1`,
  divider: tw`h-px bg-border`,

  row: tw`min-h-touch flex-row items-center gap-3`,
  rowIcon: tw`h-10 w-10 items-center justify-center rounded-xl bg-surfaceRaised`,
  switchIndicator: { pointerEvents: 'none' },

  watchSummary: tw`flex-row items-center gap-4`,
  watchIllustration: tw`h-20 w-14`,
  watchFeedback: tw`flex-row items-center gap-3 rounded-2xl bg-night/40 p-3`,

  segments: tw`flex-row gap-1 rounded-full bg-surfaceRaised p-1`,
  segment: tw`min-h-touch flex-1 flex-row items-center justify-center gap-2 rounded-full border-2 border-transparent px-2`,
  selectedSegment: tw`border-accent bg-surface`,
  segmentLabel: tw`shrink`,

  weekdays: tw`-mx-0.5 flex-row flex-wrap gap-y-1`,
  weekdayCell: tw`min-w-touch px-0.5`,
  weekday: tw`min-h-14 items-center justify-center gap-0.5 rounded-2xl bg-surfaceRaised py-2`,
  enabledWeekday: tw`bg-button`,
  reminderRow: tw`min-h-12 flex-row items-center gap-2 border-t border-border py-2`,
  reminderText: tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`,
  reminderList: tw`-mb-2`,
  timeWheel: tw`self-center`,

  fields: tw`flex-row flex-wrap gap-3`,
  field: tw`grow gap-1`,
  input: [tw`bg-surfaceRaised`, typography.heading],
  zones: tw`gap-2`,
  zoneRow: tw`flex-row items-center gap-3`,
  zoneMarker: tw`h-2.5 rounded-full`,
  zoneMarkerColumn: tw`w-16`,
  zoneText: tw`flex-1 flex-row flex-wrap items-center justify-between gap-x-2`,

  privacyPoints: tw`gap-3`,
  privacyPoint: tw`flex-row gap-3`,
});
