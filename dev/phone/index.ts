import { registerRootComponent } from 'expo';
import { registerDevMenuItems } from 'expo-dev-client';
import * as SecureStore from 'expo-secure-store';

import { App } from '@/App';
import { createNativeServices, type NativeServices } from '@/services/native';
import { createRootComponent } from '@/services/native/createRootComponent';

import { fakeAds } from '../fakes/ads';
import { createFakeBilling, STORE_STATES, type StoreAccount } from '../fakes/billing';

const STORE_STATE_KEY = 'fake-store-state';

// The iOS keychain survives a reinstall. On Android, set the state again from the developer menu.
const storeAccount: StoreAccount = {
  readState: () => SecureStore.getItem(STORE_STATE_KEY),
  writeState: (state) => SecureStore.setItem(STORE_STATE_KEY, state),
};

void registerDevMenuItems(
  STORE_STATES.map((state) => ({
    name: `Fake store: ${state}`,
    callback: () => storeAccount.writeState(state),
  })),
);

const services: NativeServices = {
  ...createNativeServices(),
  ads: fakeAds,
  billing: createFakeBilling(storeAccount),
};

registerRootComponent(createRootComponent(App, services));
