import { typography } from '../theme/typography';

export const createNoteStyles = ({ tw }) => ({
  keyboardArea: tw`flex-1 bg-background`,
  content: tw`gap-2 px-4 py-2`,
  status: tw`flex-row items-end gap-3 px-1`,
  statusMessage: tw`flex-1`,
  input: { ...tw`min-h-44 py-3`, ...typography.body },
  inputOutline: tw`rounded-2xl`,
  saveButton: tw`mr-2 min-h-touch px-5`,
});
