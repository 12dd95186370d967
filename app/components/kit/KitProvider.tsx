import { i18n } from "i18n";
import { useEffect, type PropsWithChildren, type ReactElement } from "react";
import { I18nextProvider } from "react-i18next";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { applyDirection } from "utils/applyDirection";
import { directionOf } from "utils/direction";
import { usePreferences } from "utils/preferences";
import { themedStyles } from "utils/theme";
import { ConfirmHost } from "./confirm";
import { Directed } from "./Directed";

/** Mount it after `loadPreferences`, or the phone's language would set the direction first. */
export function KitProvider({ children }: PropsWithChildren): ReactElement {
  const styles = useStyles();
  const language = usePreferences((preferences) => preferences.language);
  useEffect(() => void applyDirection(language), [language]);

  return (
    <I18nextProvider i18n={i18n}>
      <KeyboardProvider>
        <Directed direction={directionOf(language)} style={styles.root}>
          {children}
          <ConfirmHost />
        </Directed>
      </KeyboardProvider>
    </I18nextProvider>
  );
}

const useStyles = themedStyles((palette) => ({
  root: { flex: 1, backgroundColor: palette.page },
}));
