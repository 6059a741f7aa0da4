import SubscriptionScreen from "#app/device/SubscriptionScreen";
import WidgetGuideScreen from "#app/device/WidgetGuideScreen";

export const screens = [
  { name: "Subscription", component: SubscriptionScreen },
  { name: "WidgetGuide", component: WidgetGuideScreen },
];
