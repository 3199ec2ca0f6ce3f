import { registerRootComponent } from 'expo';

import { App } from '@/App';
import { createNativeServices } from '@/services/native';
import { createRootComponent } from '@/services/native/createRootComponent';

registerRootComponent(createRootComponent(App, createNativeServices()));
