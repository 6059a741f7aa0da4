import { Card } from "#components/ui/Card";
import { Skeleton } from "#components/ui/Skeleton";

export function SkeletonCards({ count = 3 }) {
  return Array.from({ length: count }, (_, index) => (
    <Card key={index}>
      <Skeleton className="h-3 w-1/3" />
      <Skeleton className="h-6 w-5/6" />
      <Skeleton className="w-3/5" />
    </Card>
  ));
}
