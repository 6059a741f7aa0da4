export function DeviceSettingsSection() {
  return null;
}
