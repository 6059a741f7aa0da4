import { PhotoPair } from "#components/DailyPhoto/PhotoPair";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { Screen } from "#components/ui/Screen";
import { useCoupleDate, usePhotoMonth } from "#hooks/usePhotoDays";
import { formatWeekdayDate } from "#utils/format";

export default function PhotoDayScreen({ route }) {
  const { date } = route.params;
  const coupleDate = useCoupleDate();
  const { query, getDay } = usePhotoMonth(date.slice(0, 7));
  return (
    <Screen title={formatWeekdayDate(date, coupleDate)} back>
      <QueryBoundary query={query}>
        {() => (
          <PhotoPair day={getDay(date)} isToday={date === coupleDate} isLarge />
        )}
      </QueryBoundary>
    </Screen>
  );
}
