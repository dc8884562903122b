import { AccessibilityInfo, Platform } from 'react-native';
import { createFakeBackupFiles } from '../fakes/fakeBackupFiles';
import { pressButton } from '../support/renderApp';
import { renderSettings } from '../support/settings';

const MESSAGE = 'That file is not a Featherturn backup. Nothing was changed.';

describe('ToastProvider', () => {
  it('announces a toast on iOS and leaves it to the live region on Android', async () => {
    const backupFiles = createFakeBackupFiles({ pickedText: 'name,score' });
    await renderSettings({ services: { backupFiles } });

    await pressButton('Import backup');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.OS === 'ios' ? [[MESSAGE]] : [],
    );
  });
});
