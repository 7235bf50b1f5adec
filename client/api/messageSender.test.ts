import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";
import * as fc from "fast-check";

import { configureApiClient } from "@/api/client";
import { dequeueMessage, enqueueMessage, retryMessage } from "@/api/messageQueue";
import { MAX_RETRY_DELAY_MS, startMessageSender } from "@/api/messageSender";
import { queryClient } from "@/api/queryClient";
import { useConnectionStore } from "@/stores/connection";
import { useMessageQueueStore } from "@/stores/messageQueue";
import { resetUserStores, restoreStores } from "@/stores/persistence";
import { useSessionStore } from "@/stores/session";
import { buildThread } from "@tests/factories/chat";
import { ApiFailure } from "@tests/support/FakeApi";
import { FakeChatServer } from "@tests/support/FakeChatServer";
import { FakeDevice } from "@tests/support/FakeDevice";
import { createFakeApi } from "@tests/support/signedInApp";

const LATENCY_MS = 100;
const PHOTO_URI = "file:///gallery.jpg";
const NETWORK_ERROR = new AxiosError("connection lost", AxiosError.ERR_NETWORK);

let stopSender = () => {};

beforeEach(() => void jest.useFakeTimers());
afterEach(() => stopSender());

function arrangeSender() {
  configureApiClient("http://api.test", () => {});
  useSessionStore.setState({ token: "token-a" });
  const api = createFakeApi();
  const server = new FakeChatServer(api);
  const { photos } = new FakeDevice().services;
  const handleSend = jest.fn(async (request) => server.handleSendRequest(request));
  api.setResponse("POST /messages", handleSend);
  stopSender = startMessageSender(photos);
  return { api, server, photos, handleSend };
}

function writeMessage(text: string, photoUri: string | null = null) {
  enqueueMessage(buildThread(), { text, photoUri });
  return listQueuedMessages().at(-1)!.clientId;
}

function listQueuedMessages() {
  return useMessageQueueStore.getState().messages;
}

function delayResult<Result>(result: Result) {
  return new Promise<Result>((resolve) => setTimeout(() => resolve(result), LATENCY_MS));
}

function advancePastRetries(retryCount = 1) {
  return jest.advanceTimersByTimeAsync(retryCount * MAX_RETRY_DELAY_MS);
}

function buildFailure(status: number, code: string) {
  return new ApiFailure(status, { code, message: code });
}

describe("under lost requests, lost responses and restarts", () => {
  const outcomeArbitrary = fc.constantFrom("delivered", "requestLost", "responseLost");
  const actionArbitrary = fc.constantFrom("text", "photo", "advance", "toggleNetwork", "restart");

  async function restartSender(photos: Parameters<typeof startMessageSender>[0]) {
    stopSender();
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    await resetUserStores();
    await AsyncStorage.multiSet(storedEntries as [string, string][]);
    await restoreStores();
    stopSender = startMessageSender(photos);
  }

  it("delivers each message once and in order", async () => {
    const property = fc.asyncProperty(
      fc.array(actionArbitrary, { maxLength: 30, size: "max" }),
      fc.array(outcomeArbitrary, { maxLength: 20, size: "max" }),
      async (actions, outcomes) => {
        const { server, photos, handleSend } = arrangeSender();
        const remainingOutcomes = [...outcomes];
        handleSend.mockImplementation(async (request) => {
          const outcome = await delayResult(remainingOutcomes.shift());
          if (outcome === "requestLost") throw NETWORK_ERROR;
          const event = await delayResult(server.handleSendRequest(request));
          if (outcome === "responseLost") throw NETWORK_ERROR;
          return event;
        });

        const expectedTexts: string[] = [];
        for (const [index, action] of actions.entries()) {
          if (action === "advance") await jest.advanceTimersByTimeAsync(1.5 * LATENCY_MS);
          else if (action === "restart") await restartSender(photos);
          else if (action === "toggleNetwork") {
            useConnectionStore.setState((state) => ({ isConnected: !state.isConnected }));
          } else {
            writeMessage(`${index}`, action === "photo" ? PHOTO_URI : null);
            expectedTexts.push(`${index}`);
          }
        }
        useConnectionStore.setState({ isConnected: true });
        await advancePastRetries(outcomes.length + 1);

        expect(server.listTexts()).toEqual(expectedTexts);
        expect(listQueuedMessages()).toEqual([]);
      },
    );

    const isolatedProperty = property.afterEach(async () => {
      stopSender();
      await resetUserStores();
    });
    await fc.assert(isolatedProperty, { seed: 5, numRuns: 200 });
  });
});

it.each([
  [503, "storage_unavailable"],
  [429, "message_limit"],
  [401, "unauthorized"],
])("keeps the order through a %i %s response", async (status, code) => {
  const { server, handleSend } = arrangeSender();
  handleSend.mockRejectedValueOnce(buildFailure(status, code));

  writeMessage("1");
  writeMessage("2");
  await advancePastRetries();

  expect(server.listTexts()).toEqual(["1", "2"]);
});

it("marks a rejected message failed and sends the next one", async () => {
  const { server, handleSend } = arrangeSender();
  handleSend.mockRejectedValueOnce(buildFailure(403, "chat_blocked"));

  writeMessage("1");
  writeMessage("2");
  await advancePastRetries();

  expect(server.listTexts()).toEqual(["2"]);
  expect(listQueuedMessages()).toMatchObject([{ text: "1", errorMessage: "chat_blocked" }]);
});

it("uploads a photo once when its message is retried", async () => {
  const { api, handleSend } = arrangeSender();
  handleSend.mockRejectedValueOnce(NETWORK_ERROR);

  writeMessage("", PHOTO_URI);
  await advancePastRetries();

  expect(api.listRequests("POST /photos")).toHaveLength(1);
  expect(api.listRequests("POST /messages")[1]?.body).toMatchObject({ photoId: "photo-1" });
});

it("deletes the local photo after its message is stored", async () => {
  const { photos } = arrangeSender();

  writeMessage("", PHOTO_URI);
  await advancePastRetries();

  expect(photos.deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});

it("uploads an expired photo again on retry", async () => {
  const { api, handleSend } = arrangeSender();
  handleSend.mockRejectedValueOnce(buildFailure(422, "photo_not_found"));
  const clientId = writeMessage("", PHOTO_URI);
  await advancePastRetries();

  retryMessage(clientId);
  await advancePastRetries();

  expect(api.listRequests("POST /photos")).toHaveLength(2);
  expect(listQueuedMessages()).toEqual([]);
});

it("does not send a photo that is cancelled during its upload", async () => {
  const { api, server, photos } = arrangeSender();
  api.setResponse("POST /photos", () => delayResult({ id: "photo-1" }));
  const clientId = writeMessage("1", PHOTO_URI);
  writeMessage("2");

  dequeueMessage(photos, clientId);
  await advancePastRetries();

  expect(server.listTexts()).toEqual(["2"]);
});

describe("when another user signs in during a flush", () => {
  async function switchUserDuringRequest() {
    await jest.advanceTimersByTimeAsync(LATENCY_MS / 2);
    useSessionStore.setState({ token: "token-b" });
    await advancePastRetries();
  }

  it("sends no message after the running upload", async () => {
    const { api } = arrangeSender();
    api.setResponse("POST /photos", () => delayResult({ id: "photo-1" }));
    writeMessage("1", PHOTO_URI);
    writeMessage("2");

    await switchUserDuringRequest();

    expect(api.listRequests("POST /messages")).toEqual([]);
  });

  it("does not cache the previous user's response", async () => {
    const { server, handleSend } = arrangeSender();
    handleSend.mockImplementation((request) => delayResult(server.handleSendRequest(request)));
    writeMessage("1");

    await switchUserDuringRequest();

    expect(queryClient.getQueryCache().getAll()).toEqual([]);
  });
});
