import Cloud from "lucide-react-native/icons/cloud";
import CloudRain from "lucide-react-native/icons/cloud-rain";
import CloudSun from "lucide-react-native/icons/cloud-sun";
import Sparkles from "lucide-react-native/icons/sparkles";
import Sun from "lucide-react-native/icons/sun";
import { IconChoices } from "#components/QuestionCard/IconChoices";
import { Card } from "#components/ui/Card";
import { Section } from "#components/ui/Section";
import { Text } from "#components/ui/Text";
import { useLocalDate } from "#hooks/useNow";
import { usePreferences } from "#hooks/usePreferences";

const TITLE = "How are you today?";
const MOOD_OPTIONS = [
  { value: 1, label: "Rough", icon: CloudRain },
  { value: 2, label: "Low", icon: Cloud },
  { value: 3, label: "Okay", icon: CloudSun },
  { value: 4, label: "Good", icon: Sun },
  { value: 5, label: "Great", icon: Sparkles },
];

export function MoodCheckIn() {
  const date = useLocalDate();
  const { preferences, checkInMood } = usePreferences();
  if (!preferences?.sensitiveOptIn) return null;

  const { mood } = preferences;
  return (
    <Card>
      <Section title={TITLE} className="gap-2">
        <IconChoices
          label={TITLE}
          options={MOOD_OPTIONS}
          value={mood?.date === date ? mood.value : null}
          onSelect={(value) => checkInMood({ date, value })}
        />
        <Text variant="caption">
          Only you see this. Low days get gentler questions.
        </Text>
      </Section>
    </Card>
  );
}
