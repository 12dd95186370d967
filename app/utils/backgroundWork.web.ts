// A closed page does no work; what it missed is collected when it next opens.
export const backgroundWork = {
  define: (): void => undefined,
  start: async (): Promise<void> => undefined,
  stop: async (): Promise<void> => undefined,
};
