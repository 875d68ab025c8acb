import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from "expo-audio";
import * as Speech from "expo-speech";
import { METRO } from "@/core/metro/metro";
import { once } from "@/core/once";
import { timeOut } from "@/core/refusal";
import { withinTime } from "@/lib/withinTime";

export interface SpeechService {
  /** Says the words after any that came before them. */
  say(words: string): Promise<void>;
  stop(): Promise<void>;
}

// On Android, a speech engine that didn't start never answers at all.
const LISTING_PATIENCE_MS = 3000;
const SPEAKING_PATIENCE_MS = 45_000;

let latestUtterance: Promise<void> | undefined;

/** Speech alone takes no audio focus. Playing this under it turns music down, and up again after. */
const silence = once((): AudioPlayer => {
  const player = createAudioPlayer(require("@/assets/silence.wav"));
  player.loop = true;
  return player;
});

/** Android ignores the region in a language, so the voice has to be named. */
const localVoice = once(async (): Promise<string | undefined> => {
  // A phone that can't list its voices still has a default one.
  const [listing] = await Promise.allSettled([
    withinTime(Speech.getAvailableVoicesAsync(), LISTING_PATIENCE_MS, timeOut),
  ]);
  const voices = listing.status === "fulfilled" ? listing.value : [];
  return voices.find(
    ({ language, name }) => language === METRO.language && !name.endsWith("network"),
  )?.identifier;
});

export const phoneSpeech: SpeechService = {
  async say(words) {
    const voice = await localVoice();
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: "duckOthers",
    });
    silence().play();
    const utterance = new Promise<void>((resolve, reject) =>
      Speech.speak(words, {
        language: METRO.language,
        voice,
        onDone: resolve,
        onStopped: resolve,
        onError: reject,
      }),
    );
    latestUtterance = utterance;
    await withinTime(utterance, SPEAKING_PATIENCE_MS, timeOut).finally(
      () => utterance === latestUtterance && silence().pause(),
    );
  },

  async stop() {
    if (!latestUtterance) return;
    await Speech.stop();
    silence().pause();
  },
};
