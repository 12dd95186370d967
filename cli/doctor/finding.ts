/** One link of the chain. With a `fix`, it is broken. */
export interface Finding {
  link: string;
  detail: string;
  fix?: string;
}

export const PATIENCE_MS = 8000;

/** A fault whose fix differs from its check's usual one. */
export class Fault extends Error {
  constructor(
    message: string,
    readonly fix: string,
  ) {
    super(message);
  }
}

/** Runs a probe, which says what it found or throws. */
export async function check(
  link: string,
  fix: string,
  probe: () => Promise<string>,
): Promise<Finding> {
  try {
    return { link, detail: await probe() };
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    return {
      link,
      detail: message || String(code),
      fix: error instanceof Fault ? error.fix : fix,
    };
  }
}
