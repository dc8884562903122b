import { createWatchCore } from './watchCore.js';

let core = null;

/** The bundle's only export. Both sides are JSON text; a launch event starts a new core. */
globalThis.dispatchWatchEvent = (eventJson) => {
  const event = JSON.parse(eventJson);
  if (event.type === 'launch') core = createWatchCore();
  if (!core) throw new Error(`The first event.type must be launch, got ${event.type}`);
  return JSON.stringify(core.dispatch(event));
};
