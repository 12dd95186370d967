/** Resolves at Ctrl-C or SIGTERM. Later ones are ignored, since npm passes on a signal that the terminal has also sent. */
export function untilStopped(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ["SIGINT", "SIGTERM"]) process.on(signal, resolve);
  });
}
