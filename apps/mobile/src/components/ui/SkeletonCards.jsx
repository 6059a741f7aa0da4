import { View } from "react-native";
import { Card } from "#components/ui/Card";
import { Skeleton } from "#components/ui/Skeleton";
import { useTw } from "#hooks/useTw";

export function SkeletonCards({ count = 3 }) {
  const tw = useTw();
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={tw("gap-3")}
    >
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Skeleton className="h-3 w-1/3" />
          <Skeleton className="h-6 w-5/6" />
          <Skeleton className="w-3/5" />
        </Card>
      ))}
    </View>
  );
}
