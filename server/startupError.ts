/** A fault that the host can mend. The command line prints its message alone, on one line. */
export class StartupError extends Error {}
