import './inactiveScreens.css';

import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { createElement } from 'react';

import { App } from '@/App';

import { overrideFontScale } from './fontScale';
import { createPreviewServices } from './services';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices();
  overrideFontScale();
  registerRootComponent(() => createElement(App, { services }));
}

// In the consent popup, this passes the redirect URL to the opener, which then closes the popup.
const isConsentPopup = maybeCompleteAuthSession().type === 'success';
if (!isConsentPopup) void startPreview();
