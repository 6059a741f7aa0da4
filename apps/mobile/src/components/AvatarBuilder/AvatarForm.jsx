import { DEFAULT_AVATAR } from "@twomorrow/rules";
import { useState } from "react";
import { AvatarBuilder } from "#components/AvatarBuilder/AvatarBuilder";
import { Button } from "#components/ui/Button";
import { ErrorText } from "#components/ui/ErrorText";
import { Screen } from "#components/ui/Screen";
import { useDiscardGuard } from "#hooks/useDiscardGuard";
import { useMe } from "#hooks/useMe";
import { useUpdateProfile } from "#hooks/useUpdateProfile";

/** Saves the avatar in one request with `otherChanges` to the profile. */
export function AvatarForm({
  actionLabel,
  otherChanges,
  onSaved,
  ...screenProps
}) {
  const [initialAvatar] = useState({ ...DEFAULT_AVATAR, ...useMe().avatar });
  const [avatar, setAvatar] = useState(initialAvatar);
  const allowLeave = useDiscardGuard(avatar !== initialAvatar);
  const { mutate, isPending, error } = useUpdateProfile();

  function handleSuccess() {
    allowLeave();
    onSaved?.();
  }

  function saveAvatar() {
    mutate({ ...otherChanges, avatar }, { onSuccess: handleSuccess });
  }

  const footer = (
    <>
      <ErrorText>{error?.message}</ErrorText>
      <Button label={actionLabel} loading={isPending} onPress={saveAvatar} />
    </>
  );
  return (
    <Screen back scroll={false} footer={footer} {...screenProps}>
      <AvatarBuilder avatar={avatar} onChange={setAvatar} />
    </Screen>
  );
}
