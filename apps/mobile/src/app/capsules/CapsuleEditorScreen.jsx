import { CAPSULE_BODY_MAX_LENGTH } from "@twomorrow/rules";
import Lock from "lucide-react-native/icons/lock";
import { CapsulePhotoField } from "#components/Capsules/CapsulePhotoField";
import { OpenDateField } from "#components/Capsules/OpenDateField";
import { VoiceRecorder } from "#components/Media/VoiceRecorder";
import { Button } from "#components/ui/Button";
import { Card } from "#components/ui/Card";
import { ErrorText } from "#components/ui/ErrorText";
import { FormField } from "#components/ui/FormField";
import { Screen } from "#components/ui/Screen";
import { SegmentedControl } from "#components/ui/SegmentedControl";
import { useCapsuleForm } from "#hooks/useCapsuleForm";
import { CAPSULE_TYPES } from "#utils/capsuleTexts";

const TYPE_OPTIONS = Object.entries(CAPSULE_TYPES).map(
  ([value, { label }]) => ({ value, label }),
);

const LETTER_PROPS = {
  label: "Your letter",
  placeholder: "What do you hope you’ll both remember about now?",
  inputClassName: "min-h-44",
};
const NOTE_PROPS = { label: "A note with it", placeholder: "Optional" };

export default function CapsuleEditorScreen({ navigation }) {
  const { form, submit } = useCapsuleForm(() => navigation.goBack());
  const { control, formState } = form;
  const type = form.watch("type");
  return (
    <Screen
      title="New capsule"
      back
      header={
        <FormField
          control={control}
          name="type"
          as={SegmentedControl}
          label="What to seal"
          options={TYPE_OPTIONS}
        />
      }
      footer={
        <>
          <ErrorText>{formState.errors.root?.message}</ErrorText>
          <Button
            label="Seal capsule"
            icon={Lock}
            loading={formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      <Card>
        <FormField
          control={control}
          name="openOn"
          as={OpenDateField}
          label="Opens on"
        />
      </Card>
      <Card>
        {type === "photo" && (
          <FormField
            control={control}
            name="photo"
            as={CapsulePhotoField}
            label="Your photo"
          />
        )}
        {type === "voice" && (
          <FormField
            control={control}
            name="voice"
            as={VoiceRecorder}
            label="Your voice"
          />
        )}
        <FormField
          control={control}
          name="body"
          multiline
          limit={CAPSULE_BODY_MAX_LENGTH}
          {...(type === "text" ? LETTER_PROPS : NOTE_PROPS)}
        />
      </Card>
    </Screen>
  );
}
