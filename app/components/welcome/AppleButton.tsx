import {
  AppleAuthenticationButton,
  AppleAuthenticationButtonStyle,
  AppleAuthenticationButtonType,
  AppleAuthenticationScope,
  signInAsync,
} from "expo-apple-authentication";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { signInWithAppleSheet } from "utils/signIn";
import { usePalette } from "utils/theme";
import { ApplePageButton, type AppleButtonProps } from "./ApplePageButton";

const HEIGHT = 56;

async function askApple(nonce: string): Promise<string | null> {
  try {
    const requestedScopes = [AppleAuthenticationScope.EMAIL];
    return (await signInAsync({ nonce, requestedScopes })).identityToken;
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED")
      return null;
    throw error;
  }
}

export function AppleButton({ server, busy }: AppleButtonProps): ReactElement {
  const { scheme } = usePalette();
  // A simulated server trusts the simulator's keys, not Apple's.
  if (Platform.OS !== "ios" || server.simulated || busy) {
    return <ApplePageButton server={server} busy={busy} />;
  }
  return (
    <AppleAuthenticationButton
      buttonType={AppleAuthenticationButtonType.SIGN_IN}
      buttonStyle={
        scheme === "light"
          ? AppleAuthenticationButtonStyle.BLACK
          : AppleAuthenticationButtonStyle.WHITE
      }
      cornerRadius={HEIGHT / 2}
      style={{ height: HEIGHT }}
      onPress={() => void signInWithAppleSheet(askApple)}
      testID="sign-in-apple-sheet"
    />
  );
}
