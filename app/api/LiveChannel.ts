import {
  WATCH_REPEAT_MS,
  type LiveMessage,
  type LiveRequest,
} from "@companion/core/live";
import { SECOND } from "@companion/core/time";

export const ANSWER_TIMEOUT_MS = 8 * SECOND;
const FIRST_RETRY_MS = SECOND / 2;
export const LONGEST_RETRY_MS = 15 * SECOND;

interface LiveOptions {
  serverUrl: string;
  token: string;
  /** The car on screen, asked for at every heartbeat. */
  watched: () => string | null;
  onConnect: () => void;
  onMessage: (message: LiveMessage) => void;
  onDrop: () => void;
}

type Timer = ReturnType<typeof setTimeout>;

/** A WebSocket to `/live` that notices a dead connection and reconnects until it is closed. */
export class LiveChannel {
  private socket: WebSocket | null = null;
  private failures = 0;
  private heardAt = 0;
  private nextStep?: Timer;
  private deadline?: Timer;

  constructor(private readonly options: LiveOptions) {
    this.connect();
  }

  /** A suspended app's socket still looks open when the app returns. */
  get isCurrent(): boolean {
    return (
      this.socket?.readyState === WebSocket.OPEN &&
      Date.now() - this.heardAt < WATCH_REPEAT_MS + ANSWER_TIMEOUT_MS
    );
  }

  /** Tells the server what is watched now, or reconnects without waiting for the back-off. */
  nudge(): void {
    if (this.isCurrent) this.beat();
    else this.connect();
  }

  /** For a change of network, which leaves a socket open but dead. */
  reconnect(): void {
    this.failures = 0;
    this.drop();
  }

  close(): void {
    clearTimeout(this.nextStep);
    this.stopWaiting();
    if (this.socket === null) return;
    this.socket.onopen = this.socket.onmessage = this.socket.onclose = null;
    this.socket.close();
    this.socket = null;
  }

  private connect(): void {
    this.close();
    const { serverUrl, token, onConnect, onMessage } = this.options;
    let answered = false;
    this.socket = new WebSocket(`${serverUrl.replace(/^http/, "ws")}/live`);
    this.socket.onopen = () => {
      this.send({ type: "hello", token });
      this.beat();
    };
    this.socket.onmessage = ({ data }) => {
      this.stopWaiting();
      this.heardAt = Date.now();
      if (!answered) {
        answered = true;
        this.failures = 0;
        onConnect();
      }
      onMessage(JSON.parse(data as string) as LiveMessage);
    };
    this.socket.onclose = () => this.drop();
    this.awaitAnswer();
  }

  private beat(): void {
    this.send({ type: "watch", vehicleId: this.options.watched() });
    this.awaitAnswer();
    clearTimeout(this.nextStep);
    this.nextStep = setTimeout(() => this.beat(), WATCH_REPEAT_MS);
  }

  private drop(): void {
    this.close();
    const wait = Math.min(
      FIRST_RETRY_MS * 2 ** this.failures++,
      LONGEST_RETRY_MS,
    );
    // The jitter keeps every phone from returning at once after a restart of the server.
    this.nextStep = setTimeout(
      () => this.connect(),
      wait * (1 - Math.random() / 4),
    );
    this.options.onDrop();
  }

  private send(request: LiveRequest): void {
    this.socket?.send(JSON.stringify(request));
  }

  private awaitAnswer(): void {
    this.deadline ??= setTimeout(() => this.drop(), ANSWER_TIMEOUT_MS);
  }

  private stopWaiting(): void {
    clearTimeout(this.deadline);
    this.deadline = undefined;
  }
}
