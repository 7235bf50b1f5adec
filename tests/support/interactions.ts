import { act, fireEvent, fireEventAsync, screen } from "@testing-library/react-native";

/** Waits for an enabled control, then presses it. */
export async function pressControl(role: string, name: string | RegExp) {
  const control = await screen.findByRole(role, { name, disabled: false });
  // fireEventAsync awaits the handler, which does not return while a sheet that it opened is shown.
  await act(async () => void fireEvent.press(control));
}

export function pressButton(name: string | RegExp) {
  return pressControl("button", name);
}

export async function fillField(label: string | RegExp, text: string) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
