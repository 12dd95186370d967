import { useMemo } from "react";
import { createFormatter, type Formatter } from "utils/formatter";
import { usePreferences } from "utils/preferences";

export function useFormat(): Formatter {
  const preferences = usePreferences();
  return useMemo(() => createFormatter(preferences), [preferences]);
}
