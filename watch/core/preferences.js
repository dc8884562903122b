export const createPreferences = () => ({
  handedness: 'right',
  pronationFeedback: true,
  lastSwingCount: null,
});

export const savePreferences = (state) => {
  state.effects.push({ type: 'savePreferences', preferences: { ...state.preferences } });
};

export const handleFeedbackToggled = (state) => {
  const pronationFeedback = !state.preferences.pronationFeedback;
  state.preferences.pronationFeedback = pronationFeedback;
  savePreferences(state);
  state.effects.push({ type: 'sendSettings', pronationFeedback });
};

export const handleSettingsReceived = (state, { handedness }) => {
  const isValid = handedness === 'right' || handedness === 'left';
  if (!isValid || handedness === state.preferences.handedness) return;
  state.preferences.handedness = handedness;
  savePreferences(state);
};

export const handleWristChanged = (state, { wrist }) => {
  state.wrist = wrist;
};
