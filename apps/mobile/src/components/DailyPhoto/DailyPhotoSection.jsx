import { useNavigation } from "@react-navigation/native";
import CalendarDays from "lucide-react-native/icons/calendar-days";
import { PhotoPair } from "#components/DailyPhoto/PhotoPair";
import { Chip } from "#components/ui/Chip";
import { Section } from "#components/ui/Section";
import { useTodayPhotos } from "#hooks/usePhotoDays";

export function DailyPhotoSection({ today }) {
  const navigation = useNavigation();
  const day = useTodayPhotos(today);
  return (
    <Section
      title="Photo of the day"
      className="mt-1"
      action={
        <Chip
          label="Calendar"
          aria-label="Photo calendar"
          icon={CalendarDays}
          onPress={() => navigation.navigate("PhotoCalendar")}
        />
      }
    >
      <PhotoPair day={day} isToday />
    </Section>
  );
}
