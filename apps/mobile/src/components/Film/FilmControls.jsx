import Pause from "lucide-react-native/icons/pause";
import Play from "lucide-react-native/icons/play";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipBack from "lucide-react-native/icons/skip-back";
import SkipForward from "lucide-react-native/icons/skip-forward";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { FilmProgress } from "#components/Film/FilmProgress";
import { Button } from "#components/ui/Button";
import { IconButton } from "#components/ui/IconButton";
import { useTw } from "#hooks/useTw";

function TransportButtons({ playback }) {
  const tw = useTw();
  return (
    <View style={tw("flex-row items-center justify-center gap-6")}>
      <IconButton
        icon={SkipBack}
        fill
        label="Previous"
        variant="overlay"
        disabled={playback.index === 0}
        onPress={playback.showPrevious}
      />
      <IconButton
        icon={playback.isPaused ? Play : Pause}
        fill
        label={playback.isPaused ? "Play" : "Pause"}
        variant="overlay"
        color="brand"
        onPress={playback.togglePause}
        className="h-15 w-15 bg-white"
      />
      <IconButton
        icon={SkipForward}
        fill
        label="Next"
        variant="overlay"
        onPress={playback.showNext}
      />
    </View>
  );
}

/** The layer above the scenes. `children` sit just above the buttons. */
export function FilmControls({ playback, onClose, children }) {
  const tw = useTw();

  return (
    <SafeAreaView style={tw("flex-1 justify-between")}>
      <View style={tw("flex-row items-center gap-4 px-4 pt-3")}>
        <FilmProgress playback={playback} />
        <IconButton
          icon={X}
          label="Close the film"
          variant="overlay"
          onPress={onClose}
        />
      </View>
      <View style={tw("gap-5 px-4 pb-6")}>
        {children}
        {playback.isFinished ? (
          <Button
            label="Watch again"
            icon={RotateCcw}
            variant="inverse"
            onPress={playback.restartFilm}
          />
        ) : (
          <TransportButtons playback={playback} />
        )}
      </View>
    </SafeAreaView>
  );
}
