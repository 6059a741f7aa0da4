import BookHeart from "lucide-react-native/icons/book-heart";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import Plus from "lucide-react-native/icons/plus";
import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { DiaryList } from "#components/Memories/DiaryList";
import { DiaryShortcuts } from "#components/Memories/DiaryShortcuts";
import { EmptyState } from "#components/ui/EmptyState";
import { IconButton } from "#components/ui/IconButton";
import { Screen } from "#components/ui/Screen";
import { SearchField } from "#components/ui/SearchField";
import { useDebouncedValue } from "#hooks/useDebouncedValue";
import { useMemories } from "#hooks/useMemories";

const SEARCH_DELAY_MS = 250;

export default function MemoriesScreen({ navigation }) {
  // Null while the search field is closed.
  const [searchInput, setSearchInput] = useState(null);
  const isSearchOpen = searchInput !== null;
  const searchText = useDebouncedValue(searchInput?.trim(), SEARCH_DELAY_MS);
  const { query, memories } = useMemories({ searchText });

  function openEditor() {
    navigation.navigate("MemoryEditor");
  }

  return (
    <Screen
      title="Memories"
      scroll={false}
      actions={
        <>
          <IconButton
            icon={isSearchOpen ? X : Search}
            label={isSearchOpen ? "Close search" : "Search"}
            onPress={() => setSearchInput(isSearchOpen ? null : "")}
          />
          <IconButton
            icon={CalendarDays}
            label="Photo calendar"
            onPress={() => navigation.navigate("PhotoCalendar")}
          />
          <IconButton icon={Plus} label="New memory" onPress={openEditor} />
        </>
      }
      header={
        isSearchOpen && (
          <SearchField
            label="Search your memories"
            autoFocus
            value={searchInput}
            onChange={setSearchInput}
          />
        )
      }
    >
      <DiaryList
        key={searchText || "diary"}
        query={query}
        memories={memories}
        header={
          searchText ? null : <DiaryShortcuts refreshing={query.isRefetching} />
        }
        empty={
          searchText ? (
            <EmptyState
              icon={Search}
              title="Nothing found"
              message="Try a word from the title, the story, the place or an expense."
            />
          ) : (
            <EmptyState
              icon={BookHeart}
              title="Your diary starts here"
              message="A day out, a good dinner, something one of you said. Keep it with photos, words or your voices."
              actionLabel="Add your first memory"
              onAction={openEditor}
            />
          )
        }
      />
    </Screen>
  );
}
