import { AvatarForm } from "#components/AvatarBuilder/AvatarForm";

export default function AvatarEditorScreen({ navigation }) {
  return (
    <AvatarForm
      title="Your avatar"
      actionLabel="Save avatar"
      onSaved={() => navigation.goBack()}
    />
  );
}
