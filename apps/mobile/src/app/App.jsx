import { RootNavigator } from "#app/RootNavigator";
import { AppProviders } from "#components/App/AppProviders";
import { ErrorBoundary } from "#components/App/ErrorBoundary";
import { AppLockGate } from "#components/AppLock/AppLockGate";
import { PairingCelebration } from "#components/Pairing/PairingCelebration";

/** @param {{services: import("#utils/services").Services}} props */
export default function App({ services }) {
  return (
    <AppProviders services={services}>
      <ErrorBoundary onError={services.crashReports.reportError}>
        <AppLockGate>
          <RootNavigator />
          <PairingCelebration />
        </AppLockGate>
      </ErrorBoundary>
    </AppProviders>
  );
}
