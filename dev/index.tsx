import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { use, type ReactElement } from 'react';

import { AppRoot } from '@/AppRoot';

import { createDevServices } from './createDevServices';

const servicesPromise = createDevServices();

function DevRoot(): ReactElement {
  return <AppRoot services={use(servicesPromise)} />;
}

registerRootComponent(DevRoot);
