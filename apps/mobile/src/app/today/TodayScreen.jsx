import { useNavigation } from "@react-navigation/native";
import Feather from "lucide-react-native/icons/feather";
import Settings from "lucide-react-native/icons/settings";
import { DailyPhotoSection } from "#components/DailyPhoto/DailyPhotoSection";
import { NudgeButton } from "#components/Nudge/NudgeButton";
import { QuestionCard } from "#components/QuestionCard/QuestionCard";
import { ReminderPrimer } from "#components/Reminder/ReminderPrimer";
import { CoupleHeader } from "#components/Today/CoupleHeader";
import { MoodCheckIn } from "#components/Today/MoodCheckIn";
import { NewStickerCard } from "#components/Today/NewStickerCard";
import { SecretCard } from "#components/Today/SecretCard";
import { TodaySkeleton } from "#components/Today/TodaySkeleton";
import { YesterdayCard } from "#components/Today/YesterdayCard";
import { Card } from "#components/ui/Card";
import { IconButton } from "#components/ui/IconButton";
import { QueryBoundary } from "#components/ui/QueryBoundary";
import { RouteRow } from "#components/ui/RouteRow";
import { Screen } from "#components/ui/Screen";
import { useToday } from "#hooks/useToday";

export default function TodayScreen() {
  const navigation = useNavigation();
  const query = useToday();
  return (
    <Screen
      title="Today"
      refreshing={query.isRefetching}
      actions={
        <>
          <NudgeButton />
          <IconButton
            icon={Settings}
            label="Settings"
            onPress={() => navigation.navigate("Settings")}
          />
        </>
      }
    >
      <QueryBoundary query={query} skeleton={<TodaySkeleton />}>
        {(today) => (
          <>
            <CoupleHeader today={today} />
            <YesterdayCard today={today} />
            <QuestionCard
              key={today.id}
              day={today}
              isToday
              isServerUnreachable={query.failureCount > 0}
            />
            <NewStickerCard />
            <MoodCheckIn />
            <DailyPhotoSection today={today} />
            <SecretCard title="Today’s secret" text={today.secretText} />
            <ReminderPrimer />
            <Card>
              <RouteRow
                route="OwnQuestions"
                icon={Feather}
                title="Ask your own"
                subtitle="A surprise for a coming day"
              />
            </Card>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
