import { render } from '@testing-library/react-native';
import { StrictMode } from 'react';
import { createFakeWatchLink } from '../../dev/standIns/fakeWatchLink';
import ServicesContext from '../../src/context/Services.context';
import ToastContext from '../../src/context/Toast.context';
import { DEFAULT_PROFILE } from '../../src/domain/profile';
import HealthSyncProvider from '../../src/providers/HealthSyncProvider';
import ProfileProvider from '../../src/providers/ProfileProvider';
import SessionsProvider from '../../src/providers/SessionsProvider';
import { PROFILE_KEY } from '../../src/storage/storageKeys';
import { createFakeKeyValueStore } from '../fakes/fakeKeyValueStore';
import { createFakeServices } from '../fakes/fakeServices';
import { buildPayload } from '../support/builders';
import { advanceTime } from '../support/renderApp';

describe('the providers in strict mode, which runs each effect twice', () => {
  it('acknowledge a waiting session once and write its workout once', async () => {
    jest.useFakeTimers();
    const profile = { ...DEFAULT_PROFILE, healthSyncEnabled: true };
    const services = createFakeServices({
      keyValueStore: createFakeKeyValueStore({ [PROFILE_KEY]: JSON.stringify(profile) }),
      watchLink: createFakeWatchLink({ payloads: [buildPayload()] }),
    });

    render(
      <StrictMode>
        <ServicesContext value={services}>
          <ToastContext value={{ showToast: jest.fn() }}>
            <ProfileProvider>
              <SessionsProvider>
                <HealthSyncProvider />
              </SessionsProvider>
            </ProfileProvider>
          </ToastContext>
        </ServicesContext>
      </StrictMode>,
    );
    await advanceTime();

    expect(services.watchLink.receipts).toHaveLength(1);
    expect(services.healthStore.writeCount).toBe(1);
  });
});
