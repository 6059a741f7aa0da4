import { FactList } from "#components/Settings/FactList";
import { Screen } from "#components/ui/Screen";
import { PRIVACY_SECTIONS } from "./privacySections";

export default function PrivacyScreen() {
  return (
    <Screen back title="Privacy">
      {PRIVACY_SECTIONS.map((section) => (
        <FactList key={section.title} {...section} />
      ))}
    </Screen>
  );
}
