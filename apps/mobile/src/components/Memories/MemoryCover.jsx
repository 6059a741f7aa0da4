import { listCoverCycle } from "@twomorrow/rules";
import { useEffect, useState } from "react";
import { useReducedMotion } from "react-native-reanimated";
import { MediaImage } from "#components/Media/MediaImage";

const CYCLE_INTERVAL_MS = 3500;
// Keeps neighbouring covers from changing at the same moment.
const MAX_JITTER_MS = 1500;
const CROSS_FADE_MS = 700;

export function MemoryCover({ memory, isCycling }) {
  const [step, setStep] = useState(0);
  const covers = listCoverCycle(memory).filter(({ media }) => media);
  const isRunning = !useReducedMotion() && isCycling && covers.length > 1;

  useEffect(() => {
    if (!isRunning) return undefined;
    const timer = setInterval(
      () => setStep((current) => current + 1),
      CYCLE_INTERVAL_MS + Math.random() * MAX_JITTER_MS,
    );
    return () => clearInterval(timer);
  }, [isRunning]);

  if (covers.length === 0) return null;
  return (
    <MediaImage
      media={covers[step % covers.length].media}
      transition={CROSS_FADE_MS}
      className="aspect-video w-full rounded-t-[21px] bg-soft"
    />
  );
}
