import { ARCHIVE_SEARCH_MAX_LENGTH } from "@twomorrow/rules";
import { useState } from "react";
import { ArchiveEmptyState } from "#components/PastQuestions/ArchiveEmptyState";
import { ArchiveHeader } from "#components/PastQuestions/ArchiveHeader";
import { PastDayCard } from "#components/PastQuestions/PastDayCard";
import { PagedList } from "#components/ui/PagedList";
import { Screen } from "#components/ui/Screen";
import { SearchField } from "#components/ui/SearchField";
import { useDebouncedValue } from "#hooks/useDebouncedValue";
import { useLocalDate } from "#hooks/useNow";
import { usePastDays } from "#hooks/usePastDays";
import { formatWeekdayDate } from "#utils/format";

const SEARCH_DELAY_MS = 250;

export default function PastQuestionsScreen() {
  const localDate = useLocalDate();
  const [filter, setFilter] = useState("all");
  const [typedText, setTypedText] = useState("");
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const query = usePastDays({ filter, searchText });
  return (
    <Screen
      back
      title="Past questions"
      scroll={false}
      refreshing={query.isRefetching}
      header={
        <SearchField
          label="Search your answers"
          value={typedText}
          onChange={setTypedText}
          maxLength={ARCHIVE_SEARCH_MAX_LENGTH}
        />
      }
    >
      <PagedList
        query={query}
        header={
          searchText ? null : (
            <ArchiveHeader filter={filter} onFilterChange={setFilter} />
          )
        }
        empty={<ArchiveEmptyState view={searchText ? "search" : filter} />}
        renderItem={({ item }) => (
          <PastDayCard
            day={item}
            title={formatWeekdayDate(item.date, localDate)}
          />
        )}
      />
    </Screen>
  );
}
