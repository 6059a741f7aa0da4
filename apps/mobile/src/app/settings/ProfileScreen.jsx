import { nameSchema } from "@twomorrow/rules";
import Paintbrush from "lucide-react-native/icons/paintbrush";
import { AvatarPortrait } from "#components/Avatar/AvatarPortrait";
import { NameField } from "#components/Onboarding/NameField";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { Screen } from "#components/ui/Screen";
import { useDiscardGuard } from "#hooks/useDiscardGuard";
import { useFieldForm } from "#hooks/useFieldForm";
import { useMe } from "#hooks/useMe";
import { useUpdateProfile } from "#hooks/useUpdateProfile";

export default function ProfileScreen({ navigation }) {
  const me = useMe();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const form = useFieldForm({
    name: "name",
    schema: nameSchema,
    defaultValue: me.name,
    onSubmit: saveName,
  });
  const allowLeave = useDiscardGuard(form.isDirty);

  async function saveName(name) {
    if (name !== me.name) await updateProfile({ name });
    allowLeave();
    navigation.goBack();
  }

  return (
    <Screen
      back
      title="Profile"
      footer={
        <Button
          label="Save"
          loading={form.isSubmitting}
          onPress={form.submit}
        />
      }
    >
      <Card>
        <NameField form={form} />
      </Card>
      <Card className="gap-4">
        <AvatarPortrait
          avatar={me.avatar}
          size={176}
          label="Your avatar"
          className="self-center rounded-full bg-portrait"
        />
        <Button
          label="Change avatar"
          icon={Paintbrush}
          variant="soft"
          onPress={() => navigation.navigate("AvatarEditor")}
        />
      </Card>
    </Screen>
  );
}
