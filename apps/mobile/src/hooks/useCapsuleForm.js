import { yupResolver } from "@hookform/resolvers/yup";
import { createDatedCapsuleSchema } from "@twomorrow/rules";
import * as yup from "yup";
import { useCapsuleWrites } from "#hooks/useCapsuleWrites";
import { useDraftForm } from "#hooks/useDraftForm";
import { useLocalDate } from "#hooks/useNow";
import { useReleaseFile } from "#hooks/useReleaseFile";
import { useServices } from "#hooks/useServices";
import { confirmAction } from "#utils/confirm";
import { formatDayMonth } from "#utils/format";
import { setFormError } from "#utils/setFormError";
import { showToast } from "#utils/toasts";

// Each type keeps its own file, so that switching type loses nothing.
const DEFAULT_VALUES = {
  type: "text",
  body: "",
  openOn: null,
  photo: null,
  voice: null,
};

function createFileField(type, message) {
  return yup
    .mixed()
    .nullable()
    .when("type", { is: type, then: (field) => field.required(message) });
}

const FILE_FIELDS = {
  photo: createFileField("photo", "Add a photo first."),
  voice: createFileField("voice", "Record a voice note first."),
};

export function useCapsuleForm(onSealed) {
  const { haptics } = useServices();
  const releaseFile = useReleaseFile();
  const today = useLocalDate();
  const { sealCapsule } = useCapsuleWrites();
  const form = useDraftForm("capsule", {
    defaultValues: DEFAULT_VALUES,
    resolver: yupResolver(createDatedCapsuleSchema(today).shape(FILE_FIELDS)),
  });

  async function confirmAndSeal(values) {
    const dateText = formatDayMonth(values.openOn, today);
    const isConfirmed = await confirmAction({
      title: `Seal it until ${dateText}?`,
      message: "Nobody can look inside before then, not even you.",
      confirmLabel: "Seal it",
      cancelLabel: "Keep editing",
    });
    if (!isConfirmed) return;

    try {
      await form.submitDraft(sealCapsule(values, values[values.type]));
    } catch (error) {
      return setFormError(form, error);
    }
    haptics.playSuccess();
    showToast("Your capsule is sealed");
    onSealed();
    await Promise.all(
      [values.photo, values.voice].filter(Boolean).map(releaseFile),
    );
  }

  return { form, submit: form.handleSubmit(confirmAndSeal) };
}
