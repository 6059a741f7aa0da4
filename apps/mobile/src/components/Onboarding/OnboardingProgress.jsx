import { ProgressBar } from "#components/ui/ProgressBar";

const STEPS = ["email", "code", "birthDate", "name", "avatar"];

export function OnboardingProgress({ step }) {
  const stepNumber = STEPS.indexOf(step) + 1;
  return (
    <ProgressBar
      value={stepNumber / STEPS.length}
      label={`Step ${stepNumber} of ${STEPS.length}`}
      className="mb-1"
    />
  );
}
