import WishEditorScreen from "#app/wishes/WishEditorScreen";

export const screens = [{ name: "WishEditor", component: WishEditorScreen }];
