import CloudAlert from "lucide-react-native/icons/cloud-alert";
import { RouteDrawing } from "#components/RouteDrawing/RouteDrawing";
import { StopList } from "#components/Trip/StopList";
import { Card } from "#components/ui/Card";
import { CompactNotice } from "#components/ui/CompactNotice";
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
            <CompactNotice
              icon={CloudAlert}
              title="The full map didn’t load"
              actionLabel="Retry"
              onAction={onRetry}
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
