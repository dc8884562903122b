import { screen } from '@testing-library/react-native';
import { createFakeCardExporter } from '../fakes/fakeCardExporter';
import { buildPayload } from '../support/builders';
import { pressButton, renderApp } from '../support/renderApp';

describe('useOpenSystemSettings', () => {
  it('says so when the link in the photo permission toast fails', async () => {
    await renderApp({
      payloads: [buildPayload()],
      services: {
        cardExporter: createFakeCardExporter({ permission: 'denied' }),
        systemSettings: { open: () => Promise.reject(new Error('No settings activity')) },
      },
    });
    await pressButton(/15 swings/);
    await pressButton('Share card');
    await pressButton('Save');

    await pressButton('Settings');

    expect(screen.getByText('Settings could not be opened.')).toBeOnTheScreen();
  });
});
