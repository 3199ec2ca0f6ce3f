import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useSessionStatus } from '@/api/sessionContext';
import { ModalSuspensionContext } from '@/components/common/modalSuspension';
import { AccountProvider } from '@/providers/AccountProvider';
import { useAppFonts } from '@/styles/fonts';

import { APP_AREAS } from './appAreas';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

/**
 * When a session expires, its screens stay mounted but hidden behind Sign-in, so the same member
 * returns to them with their input intact.
 */
export function RootNavigator(): ReactElement {
  const status = useSessionStatus();
  const isReady = useAppFonts() && status !== 'loading';
  const isSignedIn = status === 'signedIn';

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  useEffect(() => {
    if (status === 'expired') Keyboard.dismiss();
  }, [status]);

  return (
    <>
      {APP_AREAS.map(({ LaunchEffects }, index) => LaunchEffects && <LaunchEffects key={index} />)}
      {isReady && (
        <View style={[StyleSheet.absoluteFill, { display: isSignedIn ? 'flex' : 'none' }]}>
          <AccountProvider>
            <ModalSuspensionContext value={!isSignedIn}>
              <SignedInNavigator />
            </ModalSuspensionContext>
          </AccountProvider>
        </View>
      )}
      {isReady && !isSignedIn && <SignedOutNavigator />}
    </>
  );
}
