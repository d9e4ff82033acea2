import * as AppleAuthentication from 'expo-apple-authentication';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import * as SecureStore from 'expo-secure-store';
import { AppState } from 'react-native';
import { GoogleOneTapSignIn } from 'react-native-nitro-google-signin';

import { nativeDeviceEvents } from '../nativeDeviceEvents';
import { nativeImageCompressor } from '../nativeImageCompressor';
import { nativeImagePicker } from '../nativeImagePicker';
import { createNativePlatformSignIn } from '../nativePlatformSignIn';
import { nativeRandomSource } from '../nativeRandomSource';
import { nativeTokenStore } from '../nativeTokenStore';

jest.mock('expo-apple-authentication');
jest.mock('expo-image-picker');
jest.mock('expo-secure-store');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
  getRandomValues: (bytes: Uint8Array) => bytes.fill(0x0a),
}));
jest.mock('react-native-nitro-google-signin', () => ({
  GoogleOneTapSignIn: {
    configure: jest.fn(),
    checkPlayServices: jest.fn(),
    presentExplicitSignIn: jest.fn(),
  },
}));

const asMock = (mockedFunction: unknown) => mockedFunction as jest.Mock;
const createCodedError = (code: string) => Object.assign(new Error(code), { code });

beforeEach(() => jest.clearAllMocks());

describe('nativeImageCompressor', () => {
  function mockImage(width: number, height: number) {
    const saveAsync = jest.fn().mockResolvedValue({ uri: 'file:///cache/result.jpg' });
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
    asMock(ImageManipulator.manipulate).mockReturnValue(context);
    return { context, image };
  }

  test.each([
    [4000, 3000, [[{ width: 2048 }]]],
    [3000, 4000, [[{ height: 2048 }]]],
    [2048, 1000, []],
  ])('limits the long edge of %i × %i pixels', async (width, height, expectedResizeCalls) => {
    const { context } = mockImage(width, height);

    await nativeImageCompressor.compressImage('file:///photo.heic', 2048);

    expect(context.resize.mock.calls).toEqual(expectedResizeCalls);
  });

  test('releases the native bitmap when saving fails', async () => {
    const { context, image } = mockImage(100, 100);
    image.saveAsync.mockRejectedValue(new Error('No space left'));

    await expect(nativeImageCompressor.compressImage('file:///a.jpg', 2048)).rejects.toThrow();

    expect(image.release).toHaveBeenCalled();
    expect(context.release).toHaveBeenCalled();
  });
});

describe('nativeImagePicker', () => {
  test('does not open the camera without permission', async () => {
    asMock(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: false });

    expect(await nativeImagePicker.pickImages('camera', 1)).toEqual({ status: 'denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  test('reports a refused storage permission on Android 9 as denied', async () => {
    asMock(ImagePicker.requestCameraPermissionsAsync).mockResolvedValue({ granted: true });
    asMock(ImagePicker.launchCameraAsync).mockRejectedValue(
      createCodedError('ERR_USER_REJECTED_PERMISSIONS'),
    );

    expect(await nativeImagePicker.pickImages('camera', 1)).toEqual({ status: 'denied' });
  });

  test('opens the gallery without asking for a permission', async () => {
    const assets = [{ uri: 'file:///a.jpg' }, { uri: 'file:///b.jpg' }];
    asMock(ImagePicker.launchImageLibraryAsync).mockResolvedValue({ canceled: false, assets });

    const result = await nativeImagePicker.pickImages('gallery', 5);

    expect(result).toEqual({ status: 'picked', uris: ['file:///a.jpg', 'file:///b.jpg'] });
    expect(ImagePicker.requestMediaLibraryPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('createNativePlatformSignIn', () => {
  const CLIENT_IDS = { webClientId: 'web-id', iosClientId: 'ios-id' };

  test.each([
    [true, undefined, ['apple']],
    [false, CLIENT_IDS, ['google']],
  ])(
    'with Apple available %s and client ids %j lists %j',
    async (isAppleAvailable, clientIds, expected) => {
      asMock(AppleAuthentication.isAvailableAsync).mockResolvedValue(isAppleAvailable);

      expect(await createNativePlatformSignIn(clientIds).listProviders()).toEqual(expected);
    },
  );

  test('gives Apple the digest of the nonce', async () => {
    asMock(AppleAuthentication.signInAsync).mockResolvedValue({ identityToken: 'id-token' });

    expect(await createNativePlatformSignIn().requestIdToken('apple', 'abc')).toBe('id-token');
    expect(AppleAuthentication.signInAsync).toHaveBeenCalledWith(
      expect.objectContaining({ nonce: 'SHA-256(abc)' }),
    );
  });

  test('gives Google the digest of the nonce', async () => {
    asMock(GoogleOneTapSignIn.presentExplicitSignIn).mockResolvedValue({
      type: 'success',
      data: { idToken: 'id-token' },
    });
    const platformSignIn = createNativePlatformSignIn(CLIENT_IDS);

    expect(await platformSignIn.requestIdToken('google', 'abc')).toBe('id-token');
    expect(GoogleOneTapSignIn.configure).toHaveBeenCalledWith({
      ...CLIENT_IDS,
      nonce: 'SHA-256(abc)',
    });
  });

  test.each(['apple', 'google'] as const)(
    'resolves to undefined when %s is cancelled',
    async (provider) => {
      asMock(AppleAuthentication.signInAsync).mockRejectedValue(
        createCodedError('ERR_REQUEST_CANCELED'),
      );
      asMock(GoogleOneTapSignIn.presentExplicitSignIn).mockResolvedValue({
        type: 'cancelled',
        data: null,
      });
      const platformSignIn = createNativePlatformSignIn(CLIENT_IDS);

      expect(await platformSignIn.requestIdToken(provider, 'abc')).toBeUndefined();
    },
  );
});

test('nativeTokenStore writes both tokens as one value under the user id', async () => {
  await nativeTokenStore.setTokens('user-1', { accessToken: 'a', refreshToken: 'r' });

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(
    'tokens.user-1',
    '{"accessToken":"a","refreshToken":"r"}',
    expect.anything(),
  );
});

test('nativeRandomSource pads each of the 16 bytes of a token to two lowercase digits', () => {
  expect(nativeRandomSource.createToken()).toBe('0a'.repeat(16));
});

test('nativeDeviceEvents does not report the inactive state as the background', () => {
  const listener = jest.fn();
  nativeDeviceEvents.subscribeToForeground(listener);
  const [, emitState] = asMock(AppState.addEventListener).mock.lastCall;

  ['inactive', 'background', 'active'].forEach((state) => emitState(state));

  expect(listener.mock.calls).toEqual([[false], [true]]);
});
