import { useEffect } from "react";
import { useCoupleAvatars } from "#hooks/useCoupleAvatars";
import { useListener } from "#hooks/useListener";
import { useSendNudge } from "#hooks/useSendNudge";
import { useServices } from "#hooks/useServices";
import { renderCoupleSvg } from "#utils/avatar/renderAvatar";

/** Draws the couple on the home-screen widget, and sends a nudge for each tap that opens the app. */
export function useWidgetSync() {
  const { widget, crashReports } = useServices();
  const { left, right, hugging } = useCoupleAvatars();
  const { mutate: sendNudge } = useSendNudge();

  useEffect(() => {
    const svg = renderCoupleSvg({ left, right, hugging });
    widget.update({ svg }).catch(crashReports.reportError);
  }, [crashReports, hugging, left, right, widget]);

  useListener(widget.onTap, () => sendNudge());
}
