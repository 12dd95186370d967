import { type Dispatcher, request } from "undici";

export interface Outgoing {
  url: string;
  method: "GET" | "POST" | "DELETE";
  headers?: Record<string, string>;
  body?: string;
  signal?: AbortSignal;
  dispatcher?: Dispatcher;
}

export interface Incoming {
  status: number;
  headers: Record<string, string | string[] | undefined>;
  text: string;
}

/** One HTTP exchange, with no retry and no redirect. */
export type Send = (outgoing: Outgoing) => Promise<Incoming>;

export const sendOverNetwork: Send = async ({ url, ...options }) => {
  const { statusCode, headers, body } = await request(url, options);
  return { status: statusCode, headers, text: await body.text() };
};
