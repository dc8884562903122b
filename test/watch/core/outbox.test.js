import { launchWatch, SESSION_ID, startSession } from '../../support/watchHarness';

const SESSION_REFERENCE = { sessionId: SESSION_ID };

const endSessionWithSwing = () => {
  const watch = startSession();
  watch.playStrokes('pronatedForehand');
  watch.endSession();
  return watch;
};

const sendSession = () => {
  const watch = endSessionWithSwing();
  watch.dispatch('payloadSaved', SESSION_REFERENCE);
  watch.dispatch('linkChanged', { isAvailable: true });
  return watch;
};

describe('the outbox', () => {
  it('keeps the journal until the payload is saved', () => {
    const watch = endSessionWithSwing();
    expect(watch.getEffects('deleteJournal')).toEqual([]);
    watch.dispatch('payloadSaved', SESSION_REFERENCE);
    expect(watch.getEffects('deleteJournal')).toHaveLength(1);
  });

  it('shows a failed save and repeats it after 15 s', () => {
    const watch = endSessionWithSwing();
    watch.dispatch('payloadSaveFailed', SESSION_REFERENCE);
    expect(watch.view.notice).toBe('storageFull');
    watch.advanceSeconds(15);
    expect(watch.getEffects('savePayload')).toHaveLength(2);
  });

  it('sends nothing while the link is unavailable', () => {
    const watch = endSessionWithSwing();
    watch.dispatch('payloadSaved', SESSION_REFERENCE);
    watch.advanceSeconds(600);
    expect(watch.getEffects('sendPayload')).toEqual([]);
  });

  it('keeps a sent payload queued until it is acknowledged', () => {
    const watch = sendSession();
    expect(watch.getEffects('sendPayload')).toHaveLength(1);
    expect(watch.getEffects('deletePayload')).toEqual([]);
    expect(watch.view.syncStatus).toBe('queued');
  });

  it('deletes an acknowledged payload and shows Sent', () => {
    const watch = sendSession();
    watch.dispatch('payloadAcknowledged', SESSION_REFERENCE);
    expect(watch.getEffects('deletePayload')).toHaveLength(1);
    expect(watch.view.syncStatus).toBe('sent');
  });

  it('ignores the acknowledgement of an unknown session', () => {
    expect(sendSession().dispatch('payloadAcknowledged', { sessionId: 'other' })).toEqual([]);
  });

  it('sends again after 5 minutes without a receipt', () => {
    const watch = sendSession();
    watch.advanceSeconds(300);
    expect(watch.getEffects('sendPayload')).toHaveLength(2);
  });

  it('sends again 15 s after a failed transfer', () => {
    const watch = sendSession();
    watch.dispatch('transferFailed', SESSION_REFERENCE);
    watch.advanceSeconds(15);
    expect(watch.getEffects('sendPayload')).toHaveLength(2);
  });

  it('keeps a rejected payload without sending it again', () => {
    const watch = sendSession();
    watch.dispatch('payloadRejected', SESSION_REFERENCE);
    watch.advanceSeconds(600);
    expect(watch.getEffects('sendPayload')).toHaveLength(1);
    expect(watch.view).toMatchObject({ syncStatus: 'rejected', queuedSessionCount: 1 });
  });

  it('sends the payload files that it finds at launch', () => {
    const watch = launchWatch({ payloadSessionIds: [SESSION_ID] });
    expect(watch.dispatch('linkChanged', { isAvailable: true })).toEqual([
      { type: 'sendPayload', sessionId: SESSION_ID },
    ]);
  });
});
