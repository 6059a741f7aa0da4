import CapsuleEditorScreen from "#app/capsules/CapsuleEditorScreen";
import CapsuleScreen from "#app/capsules/CapsuleScreen";
import CapsulesScreen from "#app/capsules/CapsulesScreen";

export const screens = [
  { name: "Capsules", component: CapsulesScreen },
  { name: "Capsule", component: CapsuleScreen },
  { name: "CapsuleEditor", component: CapsuleEditorScreen },
];
