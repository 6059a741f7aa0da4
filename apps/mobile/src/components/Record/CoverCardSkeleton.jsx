import { View } from "react-native";
import { Card } from "#components/ui/Card";
import { Skeleton } from "#components/ui/Skeleton";
import { useTw } from "#hooks/useTw";

export function CoverCardSkeleton() {
  const tw = useTw();
  return Array.from({ length: 2 }, (_, index) => (
    <View key={index} style={tw("gap-3")}>
      <Skeleton className="mt-2 h-3 w-2/5" />
      <Card className="gap-0 p-0">
        <Skeleton className="h-44 rounded-none rounded-t-[21px]" />
        <View style={tw("gap-2.5 p-4")}>
          <Skeleton className="h-5 w-3/4" />
          <Skeleton className="h-3 w-1/2" />
        </View>
      </Card>
    </View>
  ));
}
