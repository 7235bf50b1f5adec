import { screen, waitFor } from "@testing-library/react-native";

import { fillField, pressButton, pressControl } from "@tests/support/interactions";
import { renderApp } from "@tests/support/renderApp";

import { createConnectedDevice, setUpServer } from "./support";

const server = setUpServer();

async function requestCode(phone: string) {
  await renderApp(createConnectedDevice(), server.url);
  await pressButton("Continue");
  await fillField("Mobile number", phone);
  await pressButton("Send code");
  await screen.findByText("Enter the code");
  return server.getLastCode(phone);
}

it("shows sign-in right to left and in Pashto after Pashto is chosen", async () => {
  await renderApp(createConnectedDevice(), server.url);

  await pressControl("radio", /پښتو/);
  await pressButton("مخکې لاړ شئ");

  expect(await screen.findByText("روان ته په خیر راغلئ")).toBeVisible();
  expect(screen.queryAllByText(/[A-Za-z]/)).toEqual([]);
  expect(screen.root).toHaveStyle({ direction: "rtl" });
});

it("opens profile setup after a new number enters the correct code", async () => {
  const code = await requestCode("0301-1234567");

  await fillField("6-digit code", code);

  expect(await screen.findByText("Set up your profile")).toBeVisible();
});

it("requires a new code after three wrong ones", async () => {
  const code = await requestCode("0302-1234567");
  const wrongCode = code === "000000" ? "111111" : "000000";

  for (let attempt = 0; attempt < 3; attempt++) {
    await fillField("6-digit code", wrongCode);
    await waitFor(() => expect(screen.getByLabelText("6-digit code")).toHaveDisplayValue(""));
  }

  expect(await screen.findByText("Too many wrong tries. Ask for a new code.")).toBeVisible();
  expect(screen.getByLabelText("6-digit code")).toHaveProp("readOnly", true);
});
