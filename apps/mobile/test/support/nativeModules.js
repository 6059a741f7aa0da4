/**
 * Replaces Expo's native modules by name, for libraries that are required afterwards.
 * The libraries' own JavaScript, with its argument checks and conversions, still runs.
 */
export function stubNativeModules(stubsByName) {
  const core = require("expo-modules-core");
  // jest-expo imitates Expo Go, where background tasks and push tokens are disabled.
  const modules = { ExpoGo: null };
  for (const [name, stub] of Object.entries(stubsByName)) {
    modules[name] = Object.assign(new core.NativeModule(), stub, {
      __expo_module_name__: name,
    });
  }
  for (const loaderName of [
    "requireNativeModule",
    "requireOptionalNativeModule",
  ]) {
    const loadModule = core[loaderName];
    jest
      .spyOn(core, loaderName)
      .mockImplementation((name) =>
        name in modules ? modules[name] : loadModule(name),
      );
  }
  return modules;
}
