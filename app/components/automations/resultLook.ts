import Check from "@material-symbols/svg-400/rounded/check.svg";
import Close from "@material-symbols/svg-400/rounded/close.svg";
import Hourglass from "@material-symbols/svg-400/rounded/hourglass.svg";
import Play from "@material-symbols/svg-400/rounded/play_arrow.svg";
import Dash from "@material-symbols/svg-400/rounded/remove.svg";

/** For a run, and for each of its actions. */
export const resultLook = {
  ok: { icon: Check, tone: "green" },
  failed: { icon: Close, tone: "danger" },
  skipped: { icon: Dash, tone: "muted" },
  running: { icon: Hourglass, tone: "text" },
  never: { icon: Play, tone: "muted" },
} as const;
