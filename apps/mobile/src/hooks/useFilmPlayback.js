import { useCallback, useEffect, useState } from "react";
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withTiming,
} from "react-native-reanimated";
import { useIsForeground } from "#hooks/useIsForeground";

/** The position among `sceneCount` scenes. Playback stops at the last one and in the background. */
export function useFilmPlayback(sceneCount) {
  const isForeground = useIsForeground();
  const [index, setIndex] = useState(0);
  const [isPaused, setIsPaused] = useState(false);
  const lastIndex = sceneCount - 1;
  const isFinished = index === lastIndex;

  const showNext = useCallback(
    () => setIndex((current) => Math.min(current + 1, lastIndex)),
    [lastIndex],
  );

  function restartFilm() {
    setIndex(0);
    setIsPaused(false);
  }

  return {
    index,
    lastIndex,
    isFinished,
    isPaused,
    isPlaying: isForeground && !isPaused && !isFinished,
    showNext,
    showPrevious: () => setIndex((current) => Math.max(current - 1, 0)),
    togglePause: () => setIsPaused(!isPaused),
    restartFilm,
  };
}

/** A shared value that runs from 0 to 1 while the scene plays, and then calls `onEnd`. */
export function useSceneProgress({ durationMs, isCurrent, isPlaying, onEnd }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    if (isCurrent) progress.set(0);
  }, [isCurrent, progress]);

  useEffect(() => {
    if (!isCurrent || !isPlaying) return undefined;
    const remainingMs = (1 - progress.get()) * durationMs;
    // This value is also the clock that a pause resumes from, so it always animates.
    progress.set(
      withTiming(1, {
        duration: remainingMs,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
    const timer = setTimeout(onEnd, remainingMs);
    return () => {
      clearTimeout(timer);
      cancelAnimation(progress);
    };
  }, [durationMs, isCurrent, isPlaying, onEnd, progress]);

  return progress;
}
