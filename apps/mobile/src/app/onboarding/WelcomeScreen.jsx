import { WelcomeArt } from "#components/Onboarding/WelcomeArt";
import { Button } from "#components/ui/Button";
import { Reveal } from "#components/ui/Reveal";
import { Screen } from "#components/ui/Screen";
import { Text } from "#components/ui/Text";

export default function WelcomeScreen({ navigation }) {
  const footer = (
    <>
      <Button
        label="Continue with e-mail"
        onPress={() => navigation.navigate("SignIn")}
      />
      <Text variant="caption" className="text-center">
        For adult couples. No adverts, ever.
      </Text>
    </>
  );
  return (
    <Screen footer={footer} className="justify-center gap-8 pb-2">
      <WelcomeArt />
      <Reveal delay={120} className="items-center gap-1">
        <Text
          variant="title"
          role="heading"
          maxFontSizeMultiplier={1.2}
          className="text-[40px] leading-[52px]"
        >
          Twomorrow
        </Text>
        <Text className="max-w-76 text-center text-button text-muted">
          One question each morning, and one home for everything you two share.
        </Text>
      </Reveal>
    </Screen>
  );
}
