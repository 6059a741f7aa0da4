import CalendarCheck from "lucide-react-native/icons/calendar-check";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { Reveal } from "#components/ui/Reveal";
import { RowGroup } from "#components/ui/RowGroup";
import { formatCount, formatDate } from "#utils/format";

function formatOtherCounts({ updatedCount, removedCount, unchangedCount }) {
  return [
    [updatedCount, "updated"],
    [removedCount, "removed"],
    [unchangedCount, "already here"],
  ]
    .filter(([count]) => count > 0)
    .map(([count, outcome]) => formatCount(count, outcome, outcome))
    .join(" · ");
}

export function ImportResult({ result }) {
  const { addedCount, leftOut, leftOutCount } = result;
  const unlistedCount = leftOutCount - leftOut.length;

  return (
    <Reveal className="gap-3">
      <Card aria-live="polite">
        <ListRow
          icon={CalendarCheck}
          title={
            addedCount > 0
              ? `${formatCount(addedCount, "event")} added`
              : "No new events"
          }
          subtitle={formatOtherCounts(result)}
        />
      </Card>
      {leftOutCount > 0 && (
        <RowGroup
          title="Left out"
          note={
            unlistedCount > 0 && `And ${formatCount(unlistedCount, "other")}.`
          }
        >
          {leftOut.map(({ title, date, reason }, index) => (
            <ListRow
              key={index}
              title={title || "Untitled"}
              subtitle={date ? `${formatDate(date)} · ${reason}` : reason}
            />
          ))}
        </RowGroup>
      )}
    </Reveal>
  );
}
