import { hide as hideSplashScreen } from 'expo-splash-screen';
import VolleyballIcon from 'lucide-react-native/icons/volleyball';
import { useEffect, type ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSessionManager, useSessionStatus } from '@/api/sessionContext';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { ScreenScrollView } from '@/components/common/ScreenScrollView';

/** Signing out purges the cache, which recovers from a cached record that fails on every launch. */
export function RecoveryScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { signOut } = useSessionManager();
  const isSignedIn = useSessionStatus() === 'signedIn';
  const { top } = useSafeAreaInsets();

  // An error during the launch leaves the splash screen visible.
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <Screen header={<View style={{ height: top }} />}>
      <ScreenScrollView>
        <EmptyState
          icon={VolleyballIcon}
          title="Woolwren dropped a stitch"
          message="Something went wrong on this screen. Your favorites, counters and downloads are safe."
        />
        <Button label="Try again" onPress={() => resetErrorBoundary()} />
        {isSignedIn && (
          <>
            <Button
              label="Sign out"
              variant="surface"
              onPress={() => void signOut().finally(resetErrorBoundary)}
            />
            <AppText variant="caption" className="text-center">
              If this keeps happening, sign out and in again to reload your Ravelry data.
            </AppText>
          </>
        )}
      </ScreenScrollView>
    </Screen>
  );
}
