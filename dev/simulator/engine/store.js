/** An immutable state with subscribers. Changes are published together, after the current task. */
export const createStore = (initialState) => {
  const listeners = new Set();
  let state = initialState;
  let isPublishScheduled = false;

  const publishState = () => {
    isPublishScheduled = false;
    listeners.forEach((listener) => listener());
  };

  return {
    getState: () => state,
    updateState: (changes) => {
      state = { ...state, ...changes };
      if (isPublishScheduled) return;
      isPublishScheduled = true;
      queueMicrotask(publishState);
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
};
