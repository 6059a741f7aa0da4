import { Skeleton } from "#components/ui/Skeleton";
import { SkeletonCards } from "#components/ui/SkeletonCards";

export function TodaySkeleton() {
  return (
    <>
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-72 rounded-card" />
      <SkeletonCards count={1} />
    </>
  );
}
