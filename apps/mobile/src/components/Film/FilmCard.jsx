import { useNavigation } from "@react-navigation/native";
import { FILM_MIN_MEDIA_COUNT } from "@twomorrow/rules";
import Clapperboard from "lucide-react-native/icons/clapperboard";
import Play from "lucide-react-native/icons/play";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { FilmPoster } from "#components/Film/FilmPoster";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ChoiceChips } from "#components/ui/ChoiceChips";
import { ListRow } from "#components/ui/ListRow";
import { ProgressBar } from "#components/ui/ProgressBar";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Section } from "#components/ui/Section";
import { Skeleton } from "#components/ui/Skeleton";
import { useFilmStatus } from "#hooks/useFilm";
import { formatCount } from "#utils/format";

const ALL_TIME_OPTION = { value: null, label: "All time" };

function MissingMedia({ missingCount }) {
  const navigation = useNavigation();
  return (
    <>
      <ListRow
        icon={Clapperboard}
        title={`${formatCount(missingCount, "more photo or video", "more photos or videos")} to go`}
        subtitle="Your memories and your photos of the day both count."
      />
      <ProgressBar
        value={1 - missingCount / FILM_MIN_MEDIA_COUNT}
        label="Photos and videos for your film"
      />
      <Button
        label="Add a memory"
        icon={Plus}
        variant="soft"
        onPress={() => navigation.navigate("MemoryEditor")}
      />
    </>
  );
}

function FilmLauncher({ years }) {
  const navigation = useNavigation();
  const [year, setYear] = useState(null);
  const yearOptions = years
    .map((value) => ({ value, label: String(value) }))
    .reverse();
  return (
    <>
      <FilmPoster />
      {years.length > 1 && (
        <ChoiceChips
          label="Period"
          hideLabel
          options={[ALL_TIME_OPTION, ...yearOptions]}
          value={year}
          onChange={setYear}
        />
      )}
      <Button
        label="Play your film"
        icon={Play}
        onPress={() => navigation.navigate("Film", { year })}
      />
    </>
  );
}

export function FilmCard() {
  return (
    <Card>
      <Section title="Your film">
        <QueryBoundary
          compact
          query={useFilmStatus()}
          skeleton={<Skeleton className="h-28" />}
        >
          {({ missingCount, years }) =>
            missingCount > 0 ? (
              <MissingMedia missingCount={missingCount} />
            ) : (
              <FilmLauncher years={years} />
            )
          }
        </QueryBoundary>
      </Section>
    </Card>
  );
}
