import { once } from "node:events";
import { WebSocket } from "ws";
import { sendOverNetwork } from "../server/send";

export interface Reply {
  status: number;
  headers: Record<string, any>;
  body: any;
}

/** Calls the API over real HTTP, as one signed-in user or as nobody. */
export class Client {
  constructor(
    private readonly serverUrl: () => string,
    readonly token?: string,
    private readonly settle: () => Promise<void> = async () => {},
  ) {}

  async request(
    method: string,
    path: string,
    body?: unknown,
    headers: Record<string, string> = {},
  ): Promise<Reply> {
    const { status, text, ...reply } = await sendOverNetwork({
      url: this.serverUrl() + path,
      method: method as "GET",
      body: body === undefined ? undefined : JSON.stringify(body),
      headers: {
        ...(body !== undefined && { "content-type": "application/json" }),
        ...(this.token && { authorization: `Bearer ${this.token}` }),
        ...headers,
      },
    });
    await this.settle();
    return {
      status,
      headers: reply.headers,
      body: reply.headers["content-type"]?.includes("json")
        ? JSON.parse(text)
        : text,
    };
  }

  /** The body of a reply that must succeed. */
  private async succeed(...call: Parameters<Client["request"]>) {
    const { status, body } = await this.request(...call);
    if (status >= 300)
      throw new Error(
        `${call[0]} ${call[1]} answered ${status}: ${JSON.stringify(body)}`,
      );
    return body;
  }

  get = (path: string) => this.succeed("GET", path);
  post = (path: string, body: unknown = {}, headers?: Record<string, string>) =>
    this.succeed("POST", path, body, headers);
  put = (path: string, body: unknown) => this.succeed("PUT", path, body);
  patch = (path: string, body: unknown) => this.succeed("PATCH", path, body);
  delete = (path: string) => this.succeed("DELETE", path);

  /** `/vehicles/<id>` of this user's link to a car. */
  async carPath(vin: string): Promise<string> {
    const link = (await this.get("/vehicles")).find(
      (vehicle: any) => vehicle.vin === vin,
    );
    return `/vehicles/${link.id}`;
  }

  /** Opens the live channel. `watch` resolves once all that was sent before it has arrived. */
  async live() {
    const socket = new WebSocket(
      `${this.serverUrl().replace("http", "ws")}/live`,
    );
    const messages: any[] = [];
    const closed = new Promise<number>((resolve) =>
      socket.on("close", resolve),
    );
    let ready = () => {};
    socket.on("message", (data) => {
      const message = JSON.parse(String(data));
      if (message.type === "ready") ready();
      else messages.push(message);
    });
    const ask = async (request: object) => {
      socket.send(JSON.stringify(request));
      await Promise.race([
        closed,
        new Promise<void>((resolve) => (ready = resolve)),
      ]);
      await this.settle();
    };
    await once(socket, "open");
    await ask({ type: "hello", token: this.token ?? "" });
    return {
      socket,
      messages,
      closed,
      watch: (vehicleId: string | null) => ask({ type: "watch", vehicleId }),
      close: () => socket.close(),
    };
  }
}
