import { act, renderHook } from '@testing-library/react-native';
import type { ReactNode } from 'react';

import { DialogProvider } from '@/contexts/DialogContext';
import { ServicesContext } from '@/contexts/ServicesContext';
import { ProfileContext, SessionContext } from '@/features/account/SessionContext';
import { SessionManager } from '@/features/account/SessionManager';
import { ThemeProvider } from '@/theme';
import { ApiStandIn } from '@test/api';
import { createTestServices } from '@test/createTestServices';
import { pressControl } from '@test/renderApp';

import { useAiConsent } from '../useAiConsent';

async function startConsentRequest(hasAiConsent: boolean) {
  const api = new ApiStandIn({ hasAiConsent });
  const services = createTestServices(api);
  const session = await SessionManager.open(services);
  await session.signIn(api.profile.birthYear);
  const wrapper = ({ children }: { children: ReactNode }) => (
    <ServicesContext value={services}>
      <ThemeProvider>
        <SessionContext value={session}>
          <ProfileContext value={api.profile}>
            <DialogProvider>{children}</DialogProvider>
          </ProfileContext>
        </SessionContext>
      </ThemeProvider>
    </ServicesContext>
  );
  const { result } = renderHook(useAiConsent, { wrapper });
  const onResolved = jest.fn();
  await act(async () => {
    void result.current
      .requestAiConsent()
      .then((isAllowed) => onResolved({ isAllowed, serverValue: api.profile.hasAiConsent }));
  });
  return onResolved;
}

describe('requestAiConsent', () => {
  it('does not ask when consent is already given', async () => {
    const onResolved = await startConsentRequest(true);

    expect(onResolved).toHaveBeenCalledWith({ isAllowed: true, serverValue: true });
  });

  it('resolves after the server has the consent', async () => {
    const onResolved = await startConsentRequest(false);

    await pressControl('Allow AI');

    expect(onResolved).toHaveBeenCalledWith({ isAllowed: true, serverValue: true });
  });

  it('leaves consent off when the user declines', async () => {
    const onResolved = await startConsentRequest(false);

    await pressControl('Not now');

    expect(onResolved).toHaveBeenCalledWith({ isAllowed: false, serverValue: false });
  });
});
