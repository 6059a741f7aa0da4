import { useKeepAwake } from "expo-keep-awake";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import { View } from "react-native";
import { FilmCaption } from "#components/Film/FilmCaption";
import { FilmControls } from "#components/Film/FilmControls";
import { FilmScene } from "#components/Film/FilmScene";
import { FilmSlide } from "#components/Film/FilmSlide";
import { FilmTitleCard } from "#components/Film/FilmTitleCard";
import { useFilmPlayback } from "#hooks/useFilmPlayback";
import { useTw } from "#hooks/useTw";
import { buildFilmScenes } from "#utils/memories/filmScenes";

function WakeLock() {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

export function FilmPlayer({ slides, year, onClose }) {
  const tw = useTw();
  // A refetch must not change a film that is already playing.
  const [scenes] = useState(() => buildFilmScenes(slides, year));
  const playback = useFilmPlayback(scenes.length);
  const currentSlide = scenes[playback.index].slide;

  // The neighbours stay mounted: one to fade from, and one to load ahead.
  function renderScene({ durationMs, slide, card }, index) {
    if (Math.abs(index - playback.index) > 1) return null;
    return (
      <FilmScene
        key={index}
        index={index}
        durationMs={durationMs}
        playback={playback}
      >
        {(progress) =>
          slide ? (
            <FilmSlide
              media={slide.media}
              index={index}
              playback={playback}
              progress={progress}
            />
          ) : (
            <FilmTitleCard {...card} />
          )
        }
      </FilmScene>
    );
  }

  return (
    <View style={tw("flex-1 bg-black")}>
      <StatusBar style="light" />
      {playback.isPlaying && <WakeLock />}
      {scenes.map(renderScene)}
      <FilmControls playback={playback} onClose={onClose}>
        {currentSlide && <FilmCaption slide={currentSlide} />}
      </FilmControls>
    </View>
  );
}
