import { isApiError } from "api/ApiError";
import { create } from "zustand";

interface AccountActivity {
  running: number;
  /** The code of what went wrong in the last step. */
  problem: string | null;
  invite: string;
}

/** Sign-in and linking leave the app and return by a link, so their progress lives outside the screens. */
export const useAccountActivity = create<AccountActivity>(() => ({
  running: 0,
  problem: null,
  invite: "",
}));

export function showProblem(problem: string | null): void {
  useAccountActivity.setState({ problem });
}

export async function runAccountStep(step: () => Promise<void>): Promise<void> {
  const { setState } = useAccountActivity;
  setState(({ running }) => ({ running: running + 1, problem: null }));
  try {
    await step();
  } catch (error) {
    showProblem(isApiError(error) ? error.code : "account_step_failed");
  } finally {
    setState(({ running }) => ({ running: running - 1 }));
  }
}
