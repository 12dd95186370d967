import type { ServerInfo } from "@companion/core/account";
import { Button } from "components/kit/Button";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { signInWithApplePage } from "utils/signIn";

export interface AppleButtonProps {
  server: ServerInfo;
  busy: boolean;
}

/** Apple's web flow, where the host has set it up. */
export function ApplePageButton({
  server: { appleWeb },
  busy,
}: AppleButtonProps): ReactElement | null {
  const { t } = useTranslation();
  if (appleWeb === null) return null;
  return (
    <Button
      label={t("shell.welcome.withApple")}
      busy={busy}
      onPress={() => signInWithApplePage(appleWeb)}
      testID="sign-in-apple"
    />
  );
}
