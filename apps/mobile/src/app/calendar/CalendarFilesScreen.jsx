import { CalendarFileActions } from "#components/CalendarFiles/CalendarFileActions";
import { ImportCard } from "#components/CalendarFiles/ImportCard";
import { ListRow } from "#components/ui/ListRow";
import { RowGroup } from "#components/ui/RowGroup";
import { Screen } from "#components/ui/Screen";

export default function CalendarFilesScreen() {
  return (
    <Screen title="Import and export" back>
      <ImportCard />
      <RowGroup title="Where to get the file">
        <ListRow
          title="Google Calendar"
          subtitle="On the web: Settings, Import & export, Export. Then unzip the download."
        />
        <ListRow
          title="Apple Calendar"
          subtitle="On a Mac: File, Export, Export."
        />
        <ListRow title="Outlook" subtitle="On a PC: File, Save Calendar." />
      </RowGroup>
      <CalendarFileActions />
    </Screen>
  );
}
