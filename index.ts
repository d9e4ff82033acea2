import '@expo/metro-runtime';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { AppRoot } from '@/AppRoot';
import { getBuildSettings } from '@/services/native/buildSettings';
import { createNativeServices } from '@/services/native/createNativeServices';

const services = createNativeServices(getBuildSettings());

registerRootComponent(() => createElement(AppRoot, { services }));
