export const createSessionRowStyles = ({ tw }) => ({
  row: tw`flex-row items-center gap-3 rounded-card bg-surface p-3`,
  compactRow: tw`gap-2 px-2.5`,
  details: tw`flex-1 gap-0.5`,
  header: tw`flex-row items-center justify-between gap-x-2`,
  date: tw`shrink flex-row flex-wrap items-baseline gap-x-1.5`,
  quantities: tw`flex-row flex-wrap gap-x-2.5`,
});
