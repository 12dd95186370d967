/** Stands in for the WebSocket; the test plays the server. */
export class FakeSocket {
  static readonly OPEN = 1;
  static opened: FakeSocket[] = [];
  static get last() {
    return FakeSocket.opened.at(-1)!;
  }
  static install() {
    FakeSocket.opened = [];
    globalThis.WebSocket = FakeSocket as any;
  }

  readyState = 0;
  sent: any[] = [];
  onopen?: () => void;
  onmessage?: (event: { data: string }) => void;
  onclose?: () => void;

  constructor(readonly url: string) {
    FakeSocket.opened.push(this);
  }
  send(text: string) {
    this.sent.push(JSON.parse(text));
  }
  close() {
    this.readyState = 3;
  }

  accept() {
    this.readyState = FakeSocket.OPEN;
    this.onopen?.();
    this.say({ type: "ready" });
  }
  say(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
  hangUp() {
    this.close();
    this.onclose?.();
  }
}
