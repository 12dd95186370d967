import { errorSchema } from "@companion/core/page";
import { SECOND } from "@companion/core/time";
import axios, { type AxiosRequestConfig, type AxiosResponse } from "axios";
import { ApiError } from "./ApiError";
import { noteAnswer, noteSilence } from "./reach";
import { storeCredentials, useSession } from "./session";

// Some writes wait for Tesla, so they get longer than a read from the server's own store.
const READ_TIMEOUT_MS = 15 * SECOND;
const WRITE_TIMEOUT_MS = 60 * SECOND;

export type QueryParams = Record<string, string | number | boolean | undefined>;

function refusal({ status, data }: AxiosResponse): ApiError {
  const body = errorSchema.safeParse(data);
  // Anything else came from a proxy or a captive portal, not from our server.
  if (!body.success) return new ApiError(noteSilence(), null);
  noteAnswer();
  return new ApiError(body.data.code, status, body.data.message);
}

async function request<Reply>(config: AxiosRequestConfig): Promise<Reply> {
  const { serverUrl, token } = useSession.getState();
  const response = await axios
    .request<Reply>({
      timeout: WRITE_TIMEOUT_MS,
      ...config,
      baseURL: serverUrl ?? undefined,
      allowAbsoluteUrls: false,
      headers: {
        ...config.headers,
        ...(token && { Authorization: `Bearer ${token}` }),
      },
      validateStatus: null,
    })
    .catch(() => {
      throw new ApiError(noteSilence(), null);
    });

  const isPage = /html/.test(String(response.headers["content-type"]));
  if (response.status < 300 && !isPage) {
    noteAnswer();
    return response.data;
  }
  const error = refusal(response);
  const stillInUse = token !== null && token === useSession.getState().token;
  if (error.code === "unauthorized" && stillInUse) {
    await storeCredentials({ serverUrl, token: null });
  }
  throw error;
}

type Write = <Reply = void>(
  url: string,
  body?: object,
  headers?: Record<string, string>,
) => Promise<Reply>;

function write(method: string): Write {
  return (url, data = {}, headers) => request({ method, url, data, headers });
}

export const api = {
  get: <Reply>(url: string, params?: QueryParams): Promise<Reply> =>
    request({ url, params, timeout: READ_TIMEOUT_MS }),
  post: write("POST"),
  put: write("PUT"),
  patch: write("PATCH"),
  delete: <Reply = void>(url: string): Promise<Reply> =>
    request({ method: "DELETE", url }),
};
