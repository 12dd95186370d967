import { MutationObserver, onlineManager } from "@tanstack/react-query";
import axios from "axios";
import { api } from "./client";
import { queryClient } from "./queryClient";
import { useSession } from "./session";

jest.mock("expo-secure-store");

const request = jest.spyOn(axios, "request");
const answer = (status, data, type = "application/json") =>
  request.mockResolvedValue({
    status,
    data,
    headers: { "content-type": type },
  });

beforeEach(() => {
  request.mockReset();
  onlineManager.setOnline(true);
  useSession.setState({ serverUrl: "https://car.example", token: "secret" });
});

test.each([
  [403, { code: "not_permitted", message: "" }, undefined, "not_permitted"],
  [
    401,
    { code: "apple_token_invalid", message: "" },
    undefined,
    "apple_token_invalid",
  ],
  [502, "Bad Gateway", "text/plain", "server_unreachable"],
  [200, "<h1>Hotel Wi-Fi</h1>", "text/html", "server_unreachable"],
  [401, "<h1>Proxy</h1>", "text/html", "server_unreachable"],
])(
  "%s %j is an error that keeps the sign-in",
  async (status, data, type, code) => {
    answer(status, data, type);
    await expect(api.get("/me")).rejects.toMatchObject({ code });
    expect(useSession.getState().token).toBe("secret");
  },
);

test("a revoked token is dropped", async () => {
  answer(401, { code: "unauthorized", message: "" });
  await expect(api.get("/me")).rejects.toMatchObject({ status: 401 });
  expect(useSession.getState().token).toBeNull();
});

test("a change made offline fails at once and is not sent when the network returns", async () => {
  onlineManager.setOnline(false);
  request.mockRejectedValue(new Error("Network Error"));
  const change = new MutationObserver(queryClient, {
    mutationFn: () => api.post("/vehicles/a/wake"),
    gcTime: Infinity,
  });
  await expect(change.mutate()).rejects.toMatchObject({
    code: "offline",
    status: null,
  });

  onlineManager.setOnline(true);
  await queryClient.resumePausedMutations();
  expect(request).toHaveBeenCalledTimes(1);
});
