import { Card } from "#components/ui/Card";
import { Skeleton } from "#components/ui/Skeleton";

export function TodoSkeleton() {
  return Array.from({ length: 5 }, (_, index) => (
    <Card key={index} className="flex-row items-center rounded-button p-3.5">
      <Skeleton className="h-6 w-6 rounded-full" />
      <Skeleton className="w-3/5" />
    </Card>
  ));
}
