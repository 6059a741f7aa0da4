import { yupResolver } from "@hookform/resolvers/yup";
import { countdownFormSchema } from "@twomorrow/rules";
import { parseISO } from "date-fns/parseISO";
import { useForm } from "react-hook-form";
import { useApiMutation } from "#hooks/useApiMutation";
import { formatLocalDate, formatTime } from "#utils/format";
import { setFormError } from "#utils/setFormError";

const EMPTY_VALUES = { date: null, time: "19:00" };

/** Edits `meetAt` as a date and a time in the phone's time zone. */
export function useCountdownForm(meetAt, { onDone }) {
  const form = useForm({
    resolver: yupResolver(countdownFormSchema),
    defaultValues: meetAt
      ? { date: formatLocalDate(meetAt), time: formatTime(meetAt) }
      : EMPTY_VALUES,
  });
  const { mutate, isPending } = useApiMutation({
    request: (instant) => ({
      method: "PUT",
      url: "/countdown",
      data: { meetAt: instant },
    }),
    resources: ["today"],
    onSuccess: onDone,
    onError: (error) => setFormError(form, error, "time"),
  });

  return {
    control: form.control,
    isPending,
    saveCountdown: form.handleSubmit(({ date, time }) =>
      mutate(parseISO(`${date}T${time}`).toISOString()),
    ),
    removeCountdown: () => mutate(null),
  };
}
