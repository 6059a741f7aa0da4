import { View } from "react-native";
import { Card } from "#components/ui/Card";
import { Skeleton } from "#components/ui/Skeleton";
import { SkeletonCards } from "#components/ui/SkeletonCards";
import { useTw } from "#hooks/useTw";

export function TodaySkeleton() {
  const tw = useTw();
  return (
    <>
      <Card className="flex-row items-center gap-4">
        <Skeleton className="h-20 w-20 rounded-full" />
        <View style={tw("flex-1 gap-3")}>
          <Skeleton className="w-3/5" />
          <Skeleton className="h-6" />
        </View>
      </Card>
      <Card>
        <Skeleton className="h-3 w-1/3" />
        <Skeleton className="h-6" />
        <Skeleton className="h-6 w-3/5" />
        <Skeleton className="h-22" />
        <Skeleton className="h-13" />
      </Card>
      <SkeletonCards count={1} />
    </>
  );
}
