import { toHex } from '@exodus/bytes/hex.js';
import { getRandomValues, randomUUID } from 'expo-crypto';

import type { RandomSource } from '@/services/device/deviceServices';

const TOKEN_BYTE_COUNT = 16;

export const nativeRandomSource: RandomSource = {
  createId: () => randomUUID(),
  createToken: () => toHex(getRandomValues(new Uint8Array(TOKEN_BYTE_COUNT))),
};
