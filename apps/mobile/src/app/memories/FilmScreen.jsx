import Clapperboard from "lucide-react-native/icons/clapperboard";
import { FilmPlayer } from "#components/Film/FilmPlayer";
import { EmptyState } from "#components/ui/EmptyState";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Screen } from "#components/ui/Screen";
import { Skeleton } from "#components/ui/Skeleton";
import { useFilmSlides } from "#hooks/useFilm";

export default function FilmScreen({ navigation, route }) {
  const year = route.params?.year;
  const query = useFilmSlides(year);
  const slides = query.data?.slides ?? [];
  if (slides.length > 0) {
    return (
      <FilmPlayer
        slides={slides}
        year={year}
        onClose={() => navigation.goBack()}
      />
    );
  }
  return (
    <Screen title="Your film" back>
      <QueryBoundary
        query={query}
        skeleton={<Skeleton className="h-96 rounded-card" />}
      >
        {() => (
          <EmptyState
            icon={Clapperboard}
            title="No scenes yet"
            message="Add a photo or video from that time, and it joins your film."
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
