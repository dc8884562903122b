import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { shareAsync } from 'expo-sharing';
import { PixelRatio, Platform } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { createCardExporter } from '../../src/services/cardExporter.service';

jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const VIEW = { name: 'card view' };
const SIZE_PX = { width: 1080, height: 1440 };
const URI = 'file:///cache/card.png';

const exporter = createCardExporter();

beforeEach(() => {
  jest.clearAllMocks();
  captureRef.mockResolvedValue(URI);
});

describe('captureView', () => {
  // RNViewShot.mm renders the size at the screen's scale; ViewShot.java scales the bitmap to it.
  test.each([
    { pixelRatio: 2, ios: { width: 540, height: 720 }, android: SIZE_PX },
    { pixelRatio: 3, ios: { width: 360, height: 480 }, android: SIZE_PX },
    { pixelRatio: 2.625, ios: { width: 412, height: 549 }, android: SIZE_PX },
  ])('asks for at least 1080 pixels at a pixel ratio of $pixelRatio', async (testCase) => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(testCase.pixelRatio);

    await exporter.captureView(VIEW, SIZE_PX);

    expect(captureRef.mock.calls).toEqual([
      [VIEW, { format: 'png', result: 'tmpfile', ...testCase[Platform.OS] }],
    ]);
  });

  test.each(['/cache/card.png', URI])('returns a file URI for the result %s', async (location) => {
    captureRef.mockResolvedValue(location);

    await expect(exporter.captureView(VIEW, SIZE_PX)).resolves.toBe(URI);
  });

  test('rejects when captureRef throws synchronously', async () => {
    captureRef.mockImplementationOnce(() => {
      throw new Error('RNViewShot is undefined');
    });

    await expect(exporter.captureView(VIEW, SIZE_PX)).rejects.toThrow('RNViewShot is undefined');
  });
});

describe('shareImage', () => {
  test('opens the share sheet with the PNG type of both platforms', async () => {
    await exporter.shareImage(URI);

    expect(shareAsync.mock.calls).toEqual([
      [URI, { mimeType: 'image/png', UTI: 'public.png', dialogTitle: 'Share card' }],
    ]);
  });
});

describe('requestSavePermission', () => {
  test.each([
    [true, 'granted'],
    [false, 'denied'],
  ])('asks for add-only access and maps granted: %s to "%s"', async (granted, expectedStatus) => {
    requestPermissionsAsync.mockResolvedValue({ granted });

    await expect(exporter.requestSavePermission()).resolves.toBe(expectedStatus);
    expect(requestPermissionsAsync.mock.calls).toEqual([[true, []]]);
  });
});

describe('saveImage', () => {
  test('creates an asset without an album, which would need read access', async () => {
    await exporter.saveImage(URI);

    expect(Asset.create.mock.calls).toEqual([[URI]]);
  });

  test('rejects when the photo library refuses the file', async () => {
    Asset.create.mockRejectedValueOnce(new Error('No space left'));

    await expect(exporter.saveImage(URI)).rejects.toThrow('No space left');
  });
});
