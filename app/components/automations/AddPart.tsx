import { AddButton } from "components/kit/AddButton";
import { Button } from "components/kit/Button";
import { Txt } from "components/kit/Txt";
import { useState, type ReactElement, type ReactNode } from "react";
import { useTranslation } from "react-i18next";

interface AddPartProps {
  label: string;
  error: string | null;
  /** The choices that the button opens into. */
  children: (close: () => void) => ReactNode;
  testID: string;
}

export function AddPart({
  error,
  children,
  ...button
}: AddPartProps): ReactElement {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      {open ? (
        <>
          {children(close)}
          <Button variant="quiet" label={t("common.cancel")} onPress={close} />
        </>
      ) : (
        <AddButton {...button} onPress={() => setOpen(true)} />
      )}
      {error && (
        <Txt variant="caption" tone="danger" role="alert">
          {error}
        </Txt>
      )}
    </>
  );
}
