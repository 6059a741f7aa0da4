import { act, fireEvent, screen } from "@testing-library/react-native";

function pressElement(element) {
  // The handler's result is not returned: one that awaits a dialog would keep `act` pending.
  return act(async () => {
    fireEvent.press(element);
  });
}

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export function pressButton(name) {
  return pressControl("button", name);
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}
