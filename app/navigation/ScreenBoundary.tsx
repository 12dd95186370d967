import Warning from "@material-symbols/svg-400/rounded/warning.svg";
import { EmptyState } from "components/kit/EmptyState";
import { LoadingState } from "components/kit/LoadingState";
import { Screen } from "components/kit/Screen";
import { reloadAppAsync } from "expo";
import { i18n } from "i18n";
import {
  Component,
  Suspense,
  type PropsWithChildren,
  type ReactNode,
} from "react";
import { reportCrash } from "utils/crashReports";

/** Covers a screen that is still loading, and keeps one that fails from taking the app with it. */
export class ScreenBoundary extends Component<
  PropsWithChildren,
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    if (!this.state.failed) {
      return (
        <Suspense
          fallback={
            <Screen>
              <LoadingState />
            </Screen>
          }
        >
          {this.props.children}
        </Suspense>
      );
    }
    return (
      <Screen testID="screen-failed">
        <EmptyState
          icon={Warning}
          title={i18n.t("shell.failed.title")}
          message={i18n.t("shell.failed.message")}
          action={{
            label: i18n.t("shell.failed.restart"),
            onPress: () => void reloadAppAsync(),
          }}
        />
      </Screen>
    );
  }
}
