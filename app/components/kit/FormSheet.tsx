import { Banner } from "./Banner";
import { Button } from "./Button";
import { Screen } from "./Screen";
import { useApiMutation } from "hooks/useApiMutation";
import { useUnsavedGuard } from "hooks/useUnsavedGuard";
import { errorText } from "i18n/errorText";
import type { ReactNode } from "react";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

interface FormSheetProps<Body> {
  title: string;
  /** What to send; `undefined` while a field is wrong. */
  body: Body | undefined;
  changed: boolean;
  send: (body: Body) => Promise<unknown>;
  invalidates: string[];
  /** Errors are held back until Save has been tried. */
  children: (showErrors: boolean) => ReactNode;
}

/** A small form that closes once it is saved, and keeps what was typed if that fails. */
export function FormSheet<Body>({
  title,
  body,
  changed,
  send,
  invalidates,
  children,
}: FormSheetProps<Body>): ReactElement {
  const { t } = useTranslation();
  const [tried, setTried] = useState(false);
  const leave = useUnsavedGuard(changed);
  const save = useApiMutation(send, { invalidates });

  function submit(): void {
    setTried(true);
    if (body !== undefined) save.mutate(body, { onSuccess: leave });
  }

  return (
    <Screen
      title={title}
      leave="close"
      testID="form-sheet"
      footer={
        <>
          {save.error && (
            <Banner
              tone="danger"
              message={errorText(save.error)}
              testID="save-error"
            />
          )}
          <Button
            label={t("common.save")}
            busy={save.isPending}
            onPress={submit}
            testID="save"
          />
        </>
      }
    >
      {children(tried)}
    </Screen>
  );
}
