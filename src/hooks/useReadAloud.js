import { useFocusEffect } from 'expo-router';
import * as Speech from 'expo-speech';
import { useCallback, useState } from 'react';

import { plainText } from '@/domain/reading/markdownText';

// There is one voice, so starting a reading ends whichever has it.
let endCurrentReading;

async function speak(text, onEnd) {
  endCurrentReading?.();
  endCurrentReading = onEnd;
  await Speech.stop();
  if (endCurrentReading !== onEnd) return;

  const finish = () => endCurrentReading === onEnd && onEnd();
  // Android refuses an utterance of over 4,000 characters, so each line is queued by itself.
  const lines = text.split(/\n+/);
  lines.forEach((line, index) =>
    Speech.speak(line, {
      language: 'en',
      // The app's own session is muted by an iPhone's silent switch.
      useApplicationAudioSession: false,
      onError: finish,
      onDone: index === lines.length - 1 ? finish : undefined,
    }),
  );
}

/** Reads Markdown aloud on `toggle()`, until it ends or its screen is left. */
export function useReadAloud(markdown) {
  const [speaking, setSpeaking] = useState(false);

  useFocusEffect(
    useCallback(() => {
      if (!speaking) return undefined;
      const end = () => setSpeaking(false);
      speak(plainText(markdown), end);
      return () => {
        end();
        if (endCurrentReading !== end) return;
        endCurrentReading = undefined;
        Speech.stop();
      };
    }, [speaking, markdown]),
  );

  return { speaking, toggle: () => setSpeaking(!speaking) };
}
