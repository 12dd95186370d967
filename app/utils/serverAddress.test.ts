import { parseServerAddress } from "./serverAddress";

test.each([
  [" Car.Example.com/ ", "https://car.example.com"],
  ["HTTPS://car.example.com:8443/app/settings", "https://car.example.com:8443"],
  ["localhost:٨٠٨٠", "http://localhost:8080"],
  ["http://127.0.0.1:3000", "http://127.0.0.1:3000"],
])("%s is %s", (typed, serverUrl) => {
  expect(parseServerAddress(typed)).toEqual({
    serverUrl,
    invite: null,
    error: null,
  });
});

test("a pasted invite link gives the server and the code", () => {
  expect(
    parseServerAddress("https://car.example/app/#invite=AB12-CD34"),
  ).toMatchObject({
    serverUrl: "https://car.example",
    invite: "AB12-CD34",
  });
});

test.each([
  ["", "server_address_invalid"],
  ["my server", "server_address_invalid"],
  ["ftp://car.example", "server_address_invalid"],
  ["https://car.example@other.example", "server_address_invalid"],
  ["http://car.example", "server_address_insecure"],
  ["http://127.0.0.1.other.example", "server_address_insecure"],
])("%j is refused", (typed, error) => {
  expect(parseServerAddress(typed)).toEqual({ error });
});
