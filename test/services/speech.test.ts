import * as ExpoSpeech from 'expo-speech';

import { createDeviceSpeech } from '../../src/services/speech';

jest.mock('expo-speech', () => ({
  VoiceQuality: { Default: 'Default', Enhanced: 'Enhanced' },
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
}));

const engine = jest.mocked(ExpoSpeech);
const logger = { logError: jest.fn() };
const speech = createDeviceSpeech(logger);
const UTTERANCE = { text: 'Rẽ phải', voiceId: 'linh', rate: 1.25 };

function installVoices(languagesById: Record<string, string>): void {
  engine.getAvailableVoicesAsync.mockResolvedValue(
    Object.entries(languagesById).map(([identifier, language]) => ({
      identifier,
      language,
      name: identifier,
      quality: ExpoSpeech.VoiceQuality.Default,
    })),
  );
}

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

test.each(['vi', 'vi-VN', 'vi_VN'])('accepts a voice with language %s', async (language) => {
  installVoices({ samantha: 'en-US', linh: language });

  expect(await speech.findVoiceId()).toBe('linh');
});

test('prefers a local voice', async () => {
  installVoices({ 'vi-VN-language': 'vi-VN', 'vi-vn-x-gft-local': 'vi-VN' });

  expect(await speech.findVoiceId()).toBe('vi-vn-x-gft-local');
});

test('accepts neither a network voice nor another language that starts with vi', async () => {
  installVoices({ 'vi-vn-x-gft-network': 'vi-VN', creole: 'vic' });

  expect(await speech.findVoiceId()).toBeNull();
});

test('a voice list that rejects means no voice', async () => {
  engine.getAvailableVoicesAsync.mockRejectedValue(new Error('Unable to get voices'));

  expect(await speech.findVoiceId()).toBeNull();
});

test('a voice list that never resolves means no voice after 20 s', async () => {
  engine.getAvailableVoicesAsync.mockReturnValue(new Promise(() => {}));

  const voiceId = speech.findVoiceId();
  jest.advanceTimersByTime(20_000);

  expect(await voiceId).toBeNull();
});

test('speaks with the explicit voice and rate after stopping the queue', () => {
  speech.speak(UTTERANCE);

  expect(engine.speak).toHaveBeenCalledWith(
    'Rẽ phải',
    expect.objectContaining({ language: 'vi', voice: 'linh', rate: 1.25 }),
  );
  expect(engine.stop.mock.invocationCallOrder[0]).toBeLessThan(engine.speak.mock.invocationCallOrder[0]);
});

test('a speech error is logged', () => {
  const error = new Error('Synthesis failed');
  engine.speak.mockImplementationOnce((_text, options) => void options?.onError?.(error));

  speech.speak(UTTERANCE);

  expect(logger.logError).toHaveBeenCalledWith('Speech engine failed', error);
});
