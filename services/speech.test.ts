import { setAudioModeAsync } from "expo-audio";
import { speak } from "expo-speech";
import { phoneSpeech } from "./speech";

const mockPlayer = { play: jest.fn(), pause: jest.fn() };

jest.mock("@/assets/silence.wav", () => 1);
jest.mock("expo-audio", () => ({
  createAudioPlayer: () => mockPlayer,
  setAudioModeAsync: jest.fn(),
}));
jest.mock("expo-speech", () => ({
  speak: jest.fn(),
  getAvailableVoicesAsync: async () =>
    ["en-GB-local", "en-ZA-network", "en-ZA-local"].map((name) => ({
      name,
      identifier: name,
      language: name.slice(0, 5),
    })),
}));

jest.useFakeTimers();

const settled = () => jest.advanceTimersByTimeAsync(0);

/** Gives the options of each utterance. */
async function say(...sentences) {
  sentences.forEach(phoneSpeech.say);
  await settled();
  return speak.mock.calls.map(([, options]) => options);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.clearAllTimers();
});

test("it speaks in a South African voice that needs no connection", async () => {
  expect(await say("Turn left.")).toMatchObject([{ language: "en-ZA", voice: "en-ZA-local" }]);
});

test("it asks to be heard in silent mode and in the background", async () => {
  await say("Turn left.");
  expect(setAudioModeAsync.mock.lastCall).toMatchObject([
    { playsInSilentMode: true, shouldPlayInBackground: true },
  ]);
});

test("music comes back up only after the last sentence", async () => {
  const [first, last] = await say("Pothole ahead.", "Turn left.");

  first.onDone();
  await settled();
  expect(mockPlayer.pause).not.toHaveBeenCalled();

  last.onDone();
  await settled();
  expect(mockPlayer.pause).toHaveBeenCalledTimes(1);
});

test("a speech engine that never answers is given up on", async () => {
  const failure = phoneSpeech.say("Turn left.").catch((error) => error.reason);
  await jest.advanceTimersByTimeAsync(60_000);
  expect(await failure).toBe("timedOut");
});
