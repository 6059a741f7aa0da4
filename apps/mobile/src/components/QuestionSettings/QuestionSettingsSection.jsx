export function QuestionSettingsSection() {
  return null;
}
