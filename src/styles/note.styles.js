import { typography } from '../theme/typography';

export const createNoteStyles = ({ tw }) => ({
  keyboardArea: tw`flex-1 bg-background`,
  status: tw`flex-row items-end gap-3 px-1 pt-2`,
  statusMessage: tw`flex-1`,
  input: { ...tw`min-h-44 py-3`, ...typography.body },
  saveButton: tw`mr-2 min-h-touch px-4 py-1`,
});
