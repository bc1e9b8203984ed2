import { File, Paths } from 'expo-file-system';
import { notificationAsync } from 'expo-haptics';
import { openDatabaseAsync } from 'expo-sqlite';
import { PixelRatio, Platform, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { captureDeviceView } from '../../src/services/capture';
import { deviceClock } from '../../src/services/clock';
import { createDeviceServices } from '../../src/services/createDeviceServices';
import { deviceHaptics } from '../../src/services/haptics';
import { deviceSnapshotFiles } from '../../src/services/snapshotFiles';

jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), notificationAsync: jest.fn() }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

test('the database opens on a connection that no other object shares', async () => {
  await createDeviceServices().openDatabase();

  expect(openDatabaseAsync).toHaveBeenCalledWith('vung-lai.db', { useNewConnection: true });
});

describe('capture', () => {
  const captureView = () => captureDeviceView({} as View, { widthPx: 480, heightPx: 960 });

  beforeEach(() => {
    jest.spyOn(PixelRatio, 'get').mockReturnValue(3);
    jest.mocked(captureRef).mockResolvedValue(Platform.OS === 'ios' ? '/tmp/a.jpg' : 'file:///tmp/a.jpg');
  });

  test("requests a 480 px JPEG in the platform's unit", async () => {
    await captureView();

    const expectedSize = Platform.OS === 'ios' ? { width: 160, height: 320 } : { width: 480, height: 960 };
    expect(captureRef).toHaveBeenCalledWith({}, expect.objectContaining({ format: 'jpg', ...expectedSize }));
  });

  test('returns a file URI', async () => {
    expect(await captureView()).toBe('file:///tmp/a.jpg');
  });
});

describe('snapshot files', () => {
  function saveCapture(mistakeId: string) {
    const capturedFile = new File(Paths.cache, 'capture.jpg');
    capturedFile.write('jpeg');
    return deviceSnapshotFiles.saveFile(capturedFile.uri, mistakeId);
  }

  test('saves under a path that is relative to the document directory', async () => {
    const snapshotPath = await saveCapture('first');

    expect(snapshotPath).toBe('snapshots/first.jpg');
    expect(deviceSnapshotFiles.findUri(snapshotPath)).toBe(new File(Paths.document, snapshotPath).uri);
    expect(deviceSnapshotFiles.listPaths()).toContain(snapshotPath);
  });

  test('a deleted file has no URI', async () => {
    const snapshotPath = await saveCapture('second');

    deviceSnapshotFiles.deleteFile(snapshotPath);

    expect(deviceSnapshotFiles.findUri(snapshotPath)).toBeNull();
  });

  test('deleting a missing file is no error', () => {
    expect(() => deviceSnapshotFiles.deleteFile('snapshots/missing.jpg')).not.toThrow();
  });
});

test('a haptics error is handled', () => {
  const rejection = Promise.reject(new Error('No vibrator'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(notificationAsync).mockReturnValue(rejection);

  deviceHaptics.signalViolation();

  expect(notificationAsync).toHaveBeenCalledWith('error');
  expect(catchSpy).toHaveBeenCalled();
});

test('a frame listener can unsubscribe during its own frame', () => {
  jest.useFakeTimers();
  const onFrame = jest.fn(() => unsubscribe());
  const unsubscribe: () => void = deviceClock.subscribeToFrames(onFrame);

  jest.advanceTimersByTime(100);

  expect(onFrame).toHaveBeenCalledTimes(1);
});
