import { createNativeStackNavigator } from "@react-navigation/native-stack";
import AvatarSetupScreen from "#app/onboarding/AvatarSetupScreen";
import BirthDateScreen from "#app/onboarding/BirthDateScreen";
import NameScreen from "#app/onboarding/NameScreen";
import SignInCodeScreen from "#app/onboarding/SignInCodeScreen";
import SignInScreen from "#app/onboarding/SignInScreen";
import WelcomeScreen from "#app/onboarding/WelcomeScreen";
import { useMe } from "#hooks/useMe";
import { useSignIn } from "#hooks/useSignIn";

const Stack = createNativeStackNavigator();

/** The stored profile decides which steps exist, so onboarding resumes after a restart. */
export default function OnboardingScreen() {
  const me = useMe();
  const signIn = useSignIn();
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {!me && (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="SignIn">
            {(props) => <SignInScreen {...props} signIn={signIn} />}
          </Stack.Screen>
          <Stack.Screen name="SignInCode">
            {(props) => <SignInCodeScreen {...props} signIn={signIn} />}
          </Stack.Screen>
        </>
      )}
      {me?.birthDate === null && (
        <Stack.Screen name="BirthDate" component={BirthDateScreen} />
      )}
      {me?.birthDate && (
        <>
          <Stack.Screen name="Name" component={NameScreen} />
          <Stack.Screen name="AvatarSetup" component={AvatarSetupScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
