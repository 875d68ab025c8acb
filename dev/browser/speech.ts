import { METRO } from "@/core/metro/metro";
import type { SpeechService } from "@/services/speech";

/** The browser's own voice. End-to-end tests read what it was given from `said`. */
export const browserSpeech: SpeechService & { said: string[] } = {
  said: [],
  async say(words) {
    browserSpeech.said.push(words);
    speechSynthesis.speak(
      Object.assign(new SpeechSynthesisUtterance(words), { lang: METRO.language }),
    );
  },
  stop: async () => speechSynthesis.cancel(),
};
