import { QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { useQueryManagers } from "#hooks/useQueryManagers";
import { useServices } from "#hooks/useServices";
import { DataLayerContext } from "#utils/dataLayer";
import { createSessionStore, SessionContext } from "#utils/sessionStore";

/** Mounts `children` once the session's local data is read, and remounts them when the user changes. */
export function DataProvider({ children }) {
  const services = useServices();
  const [sessionStore] = useState(() => createSessionStore(services));
  const sessionState = useStore(sessionStore);
  const { dataLayer } = sessionState;
  useQueryManagers();

  useEffect(() => {
    sessionStore.getState().restoreSession();
    return () => sessionStore.getState().dataLayer?.stop();
  }, [sessionStore]);

  if (!dataLayer) return null;
  return (
    <SessionContext value={sessionState}>
      <DataLayerContext key={dataLayer.userId} value={dataLayer}>
        <QueryClientProvider client={dataLayer.queryClient}>
          {children}
        </QueryClientProvider>
      </DataLayerContext>
    </SessionContext>
  );
}
