import { useNavigationContainerRef } from '@react-navigation/native';
import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppFrame } from '@/components/layout/AppFrame';
import { FailureScreen } from '@/components/layout/FailureScreen';
import { LoadingState } from '@/components/ui/LoadingState';
import { LocalStoreContext } from '@/context/localStore';
import { ServicesContext, type AppServices } from '@/context/services';
import { OpenUpgradeContext } from '@/context/upgrade';
import { useStartup } from '@/hooks/core/useStartup';
import { useEntitlementRefresh } from '@/hooks/pro/useEntitlementRefresh';
import type { LimitName } from '@/rules/limits';
import { sessionState } from '@/store/sessionState';

import { RootNavigator } from './navigation/RootNavigator';
import type { StackParams } from './navigation/types';

void preventAutoHideAsync();

export function Root({ services }: { services: AppServices }): ReactElement {
  const [status, retryStartup] = useStartup();
  const session = useStore(sessionState, (state) => state.session);
  const navigationRef = useNavigationContainerRef<StackParams>();
  const openUpgrade = useCallback(
    (limit: LimitName) => navigationRef.navigate('Upgrade', { limit }),
    [navigationRef],
  );

  useEntitlementRefresh(services.billing, status.phase === 'ready');
  useEffect(() => {
    if (status.phase !== 'loading') hideSplashScreen();
  }, [status.phase]);

  return (
    <ServicesContext value={services}>
      <LocalStoreContext value={session?.store ?? null}>
        <OpenUpgradeContext value={openUpgrade}>
          {/* The key drops the screens, dialogs and Undo toasts that refer to a closed store. */}
          <AppFrame key={session?.store.id}>
            {status.phase === 'loading' && <LoadingState />}
            {status.phase === 'failed' && (
              <FailureScreen
                title="Chalkbid couldn't open your work"
                message={status.message}
                onRetry={retryStartup}
              />
            )}
            {status.phase === 'ready' && session && (
              <RootNavigator session={session} navigationRef={navigationRef} />
            )}
          </AppFrame>
        </OpenUpgradeContext>
      </LocalStoreContext>
    </ServicesContext>
  );
}
