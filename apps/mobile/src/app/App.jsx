import { RootNavigator } from "#app/RootNavigator";
import { DataProvider } from "#components/App/DataProvider";
import { ErrorBoundary } from "#components/App/ErrorBoundary";
import { UiProvider } from "#components/ui/UiProvider";
import { ServicesContext } from "#utils/services";

/** @param {{services: import("#utils/services").Services}} props */
export default function App({ services }) {
  return (
    <ServicesContext value={services}>
      <UiProvider>
        <DataProvider>
          <ErrorBoundary onError={services.crashReports.reportError}>
            <RootNavigator />
          </ErrorBoundary>
        </DataProvider>
      </UiProvider>
    </ServicesContext>
  );
}
