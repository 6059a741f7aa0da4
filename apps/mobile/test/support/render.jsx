import {
  createNavigationContainerRef,
  NavigationContainer,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, render, screen, waitFor } from "@testing-library/react-native";
import { isValidElement } from "react";
import { toast } from "sonner-native";
import { AppProviders } from "#components/App/AppProviders";
import { useMeQuery } from "#hooks/useMe";
import { writeSession } from "#utils/storedSession";
import { stubApi } from "./apiStub";
import { createFakeServices } from "./fakeServices";
import { ME } from "./fixtures";

const Stack = createNativeStackNavigator();

// Toasts live in a module-level store, which outlasts a render.
afterEach(() => act(async () => toast.dismiss()));

function TestNavigator({ navigationRef, screens }) {
  const meQuery = useMeQuery();
  if (meQuery.isEnabled && !meQuery.data) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      initialState={{ routes: [{ name: "Tabs" }, { name: "Subject" }] }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs">{() => null}</Stack.Screen>
        {screens.map((stackScreen) => (
          <Stack.Screen key={stackScreen.name} {...stackScreen} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

/**
 * Renders `subject` (an element or a screen component) on the real data layer, with fake services
 * and the stubbed `routes`. `me: null` starts signed out; `screens` adds navigation targets.
 */
export async function renderWithApp(subject, options = {}) {
  const { me = ME, routes, params, screens = [] } = options;
  const services = createFakeServices(options.services);
  const api = stubApi({ "GET /me": me, ...routes });
  const navigation = createNavigationContainerRef();
  const subjectScreen = {
    name: "Subject",
    component: isValidElement(subject) ? () => subject : subject,
    initialParams: params,
  };

  async function launch() {
    render(
      <AppProviders services={services}>
        <TestNavigator
          navigationRef={navigation}
          screens={[subjectScreen, ...screens]}
        />
      </AppProviders>,
    );
    await waitFor(() => expect(navigation.isReady()).toBe(true));
  }

  async function restart() {
    screen.unmount();
    await launch();
  }

  if (me) {
    const session = { token: "session-token", userId: me.id };
    await writeSession(services.secureStorage, session);
  }
  await launch();

  return {
    api,
    services,
    navigation,
    restart,
    emitEvent: (event) => act(async () => services.socketServer.emit(event)),
    setOnline: (isOnline) =>
      act(async () => services.network.setOnline(isOnline)),
  };
}
