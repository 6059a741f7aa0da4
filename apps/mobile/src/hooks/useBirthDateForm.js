import { birthDateSchema } from "@twomorrow/rules";
import { useState } from "react";
import { useFieldForm } from "#hooks/useFieldForm";
import { useServices } from "#hooks/useServices";
import { useUpdateProfile } from "#hooks/useUpdateProfile";

export function useBirthDateForm() {
  const { clock } = useServices();
  const { mutateAsync: updateProfile } = useUpdateProfile();
  const [underAgeDate, setUnderAgeDate] = useState(null);

  async function saveBirthDate(birthDate) {
    try {
      // The server checks the age on the calendar date in `tz`.
      await updateProfile({ birthDate, tz: clock.getTimeZone() });
    } catch (error) {
      if (error.code !== "adults_only") throw error;
      setUnderAgeDate(birthDate);
    }
  }

  const form = useFieldForm({
    name: "birthDate",
    schema: birthDateSchema,
    defaultValue: null,
    onSubmit: saveBirthDate,
  });
  return { form, underAgeDate, clearUnderAgeDate: () => setUnderAgeDate(null) };
}
