import AvatarEditorScreen from "#app/settings/AvatarEditorScreen";
import DeleteAccountScreen from "#app/settings/DeleteAccountScreen";
import DevicesScreen from "#app/settings/DevicesScreen";
import EmailChangeCodeScreen from "#app/settings/EmailChangeCodeScreen";
import EmailChangeScreen from "#app/settings/EmailChangeScreen";
import ExportScreen from "#app/settings/ExportScreen";
import PrivacyScreen from "#app/settings/PrivacyScreen";
import ProfileScreen from "#app/settings/ProfileScreen";
import SettingsScreen from "#app/settings/SettingsScreen";
import UnpairScreen from "#app/settings/UnpairScreen";

export const unpairedScreens = [
  { name: "Privacy", component: PrivacyScreen },
  { name: "DeleteAccount", component: DeleteAccountScreen },
];

export const screens = [
  { name: "Settings", component: SettingsScreen },
  { name: "Profile", component: ProfileScreen },
  { name: "AvatarEditor", component: AvatarEditorScreen },
  { name: "Devices", component: DevicesScreen },
  { name: "EmailChange", component: EmailChangeScreen },
  { name: "EmailChangeCode", component: EmailChangeCodeScreen },
  { name: "Export", component: ExportScreen },
  { name: "Unpair", component: UnpairScreen },
  ...unpairedScreens,
];
