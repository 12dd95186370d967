import { z } from "zod";
import { notificationTextSchema } from "./alert";
import { commandLogSchema } from "./command";
import { commandNames } from "./commandCatalogue";
import type { ParamsCheck } from "./commandParams";
import { asksFirst, checkCommand, takesPin } from "./commandRules";

/** A PIN is never stored, so a command that needs one cannot be automated. */
export const automatedCommands = commandNames.filter((name) => !takesPin(name));

export const actionSchema = z.object({
  kind: z.enum(
    ["notify", ...automatedCommands],
    "must be notify, or a command of the catalogue that needs no PIN",
  ),
  params: commandLogSchema.shape.params,
});
export type Action = z.infer<typeof actionSchema>;

function checkAction({ kind, params }: Action): ParamsCheck {
  if (kind !== "notify") return checkCommand(kind, params);
  const text = notificationTextSchema.safeParse(params.text);
  if (text.success) return { ok: true, params: { text: text.data } };
  const message = `text must have 1 to ${notificationTextSchema.maxLength} characters`;
  return { ok: false, field: "text", message };
}

export const actionInputSchema = actionSchema
  .extend({ params: actionSchema.shape.params.default({}) })
  .transform((action, context): Action => {
    const check = checkAction(action);
    if (check.ok) return { kind: action.kind, params: check.params };
    const path = ["params", check.field];
    context.addIssue({ code: "custom", path, message: check.message });
    return z.NEVER;
  });

/** It opens the car, lets it drive or lifts a protection. */
export function needsConsent({ kind, params }: Action): boolean {
  return kind !== "notify" && asksFirst(kind, params);
}
