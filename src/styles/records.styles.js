export const createRecordsStyles = ({ tw }) => ({
  card: tw`gap-1`,
  header: tw`min-h-8 flex-row items-center gap-2`,
  iconBadge: tw`h-8 w-8 items-center justify-center rounded-full bg-surfaceRaised`,
  label: tw`flex-1`,
  footer: tw`flex-row flex-wrap justify-between gap-x-3`,
  footnote: tw`px-4 pt-1 text-center`,
});
