import RotateCw from "lucide-react-native/icons/rotate-cw";
import { RouteDrawing } from "#components/RouteDrawing/RouteDrawing";
import { StopList } from "#components/Trip/StopList";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ListRow } from "#components/ui/ListRow";
import { PagedList } from "#components/ui/PagedList";
import { formatDateRange } from "#utils/format";

export function StopsOverview({ query, trips, routes, onOpenTrip, onRetry }) {
  return (
    <PagedList
      query={query}
      items={trips}
      header={
        <>
          {routes.length > 0 && (
            <RouteDrawing
              routes={routes}
              label="Map of your trips"
              className="h-72 rounded-card border border-line"
            />
          )}
          {onRetry && (
            <Button
              small
              label="Try the detailed map again"
              variant="soft"
              icon={RotateCw}
              onPress={onRetry}
            />
          )}
        </>
      }
      renderItem={({ item: trip }) => (
        <Card className="gap-1">
          <ListRow
            title={trip.title}
            subtitle={formatDateRange(trip.start, trip.end)}
            onPress={() => onOpenTrip(trip.id)}
          />
          <StopList stops={trip.stops} />
        </Card>
      )}
    />
  );
}
