import { createAudioPlayer, setAudioModeAsync } from "expo-audio";
import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { Vibration } from "react-native";

import type { AttentionService, Unsubscribe } from "@/services/types";

import ringSound from "../../assets/ring.wav";

const VIBRATION_PATTERN_MS = [0, 600, 1000];
const KEEP_AWAKE_TAG = "attention";

/** Reference-counts `startEffect`: the first caller starts it and the last one to leave stops it. */
function shareEffect(startEffect: () => Unsubscribe): () => Unsubscribe {
  const callers = new Set<symbol>();
  let stopEffect: Unsubscribe;
  return () => {
    if (callers.size === 0) stopEffect = startEffect();
    const caller = Symbol();
    callers.add(caller);
    return () => {
      if (callers.delete(caller) && callers.size === 0) stopEffect();
    };
  };
}

function startRinging(): Unsubscribe {
  let isStopped = false;
  const player = createAudioPlayer(ringSound);
  player.loop = true;
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: "duckOthers",
  })
    .then(() => {
      if (!isStopped) player.play();
    })
    // iOS denies the audio session during a call; the vibration continues.
    .catch(console.warn);
  Vibration.vibrate(VIBRATION_PATTERN_MS, true);

  return () => {
    isStopped = true;
    Vibration.cancel();
    player.pause();
    player.remove();
    player.release();
  };
}

// On Android both calls reject when the activity has been destroyed.
function keepScreenAwake(): Unsubscribe {
  activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
}

export const attention: AttentionService = {
  startRinging: shareEffect(startRinging),
  keepScreenAwake: shareEffect(keepScreenAwake),
  playSuccessHaptic: () =>
    void notificationAsync(NotificationFeedbackType.Success).catch(console.warn),
};
