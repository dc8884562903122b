export const createDialogStyles = ({ tw }) => ({
  dialog: tw`mx-4 rounded-hero`,
  body: tw`mt-0 gap-4 rounded-hero border border-border py-6`,
  scrollView: tw`grow-0`,
  content: tw`gap-3 px-6`,
  actions: tw`flex-row flex-wrap gap-2 px-6`,
  action: tw`min-w-26 grow px-3`,
});
