import { DataProvider } from "#components/App/DataProvider";
import { UiProvider } from "#components/ui/UiProvider";
import { ServicesContext } from "#utils/services";

export function AppProviders({ services, children }) {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <DataProvider>{children}</DataProvider>
      </UiProvider>
    </ServicesContext>
  );
}
