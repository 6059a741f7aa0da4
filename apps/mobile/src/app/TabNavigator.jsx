import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import BookHeart from "lucide-react-native/icons/book-heart";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import MapIcon from "lucide-react-native/icons/map";
import Sun from "lucide-react-native/icons/sun";
import UsersRound from "lucide-react-native/icons/users-round";
import ConnectScreen from "#app/connect/ConnectScreen";
import MemoriesScreen from "#app/memories/MemoriesScreen";
import TodayScreen from "#app/today/TodayScreen";
import TripsScreen from "#app/trips/TripsScreen";
import UsScreen from "#app/us/UsScreen";
import { TabBar } from "#components/App/TabBar";

const Tab = createBottomTabNavigator();

const TABS = [
  { name: "Today", component: TodayScreen, icon: Sun },
  { name: "Connect", component: ConnectScreen, icon: HeartHandshake },
  { name: "Memories", component: MemoriesScreen, icon: BookHeart },
  { name: "Trips", component: TripsScreen, icon: MapIcon },
  { name: "Us", component: UsScreen, icon: UsersRound },
];

export function TabNavigator() {
  return (
    <Tab.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TABS.map(({ name, component, icon }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={component}
          options={{ icon }}
        />
      ))}
    </Tab.Navigator>
  );
}
