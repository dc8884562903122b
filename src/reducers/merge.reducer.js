export const mergeReducer = (state, changes) => ({ ...state, ...changes });
