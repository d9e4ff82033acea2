import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getBuildSettings } from '@/services/native/buildSettings';
import { createNativeServices } from '@/services/native/createNativeServices';
import type { Services } from '@/services/services';
import { seedDevice, type DeviceSeed } from '@/testing/seedDevice';

import { createFakeBillingService } from './billing.fake';
import { createBrowserStandIns } from './browser/createBrowserStandIns';
import { devControls } from './devControls';

const API_PORT = 8080;

function getExpoHostname(): string {
  return Platform.OS === 'web'
    ? location.hostname
    : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
}

async function seedOnce(services: Services, seed: DeviceSeed): Promise<void> {
  const storage = services.openStorage('dev');
  const { isSeeded } = await storage.getMany(['isSeeded']);
  if (isSeeded) return;
  await seedDevice(services, seed);
  await storage.setMany({ isSeeded: 'true' });
}

/** The native services with fake billing and, in a browser, stand-ins for phone-only modules. */
export async function createDevServices(): Promise<Services> {
  const settings = getBuildSettings();
  const apiUrl = devControls.apiUrl ?? settings.apiUrl ?? `http://${getExpoHostname()}:${API_PORT}`;

  const services: Services = {
    ...createNativeServices({ ...settings, apiUrl }),
    ...(Platform.OS === 'web' && (await createBrowserStandIns(apiUrl))),
    createBillingService: (accountApi) => createFakeBillingService(accountApi, devControls.billing),
  };
  if (devControls.seed) await seedOnce(services, devControls.seed);
  return services;
}
