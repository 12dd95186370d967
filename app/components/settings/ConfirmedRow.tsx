import { useMutation } from "@tanstack/react-query";
import { confirm } from "components/kit/confirm";
import type { Glyph } from "components/kit/Icon";
import { Row } from "components/kit/Row";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";

interface Props {
  icon: Glyph;
  label: string;
  question: string;
  consequence: string;
  destructive?: boolean;
  act: () => Promise<void>;
  testID: string;
}

/** A row that asks before it acts, and shows why if that fails. */
export function ConfirmedRow({
  icon,
  label,
  question,
  consequence,
  destructive,
  act,
  testID,
}: Props): ReactElement {
  const { mutate, isPending, error } = useMutation({ mutationFn: act });
  const ask = async (): Promise<void> => {
    if (
      await confirm({
        title: question,
        message: consequence,
        confirmLabel: label,
        destructive,
      })
    )
      mutate();
  };
  return (
    <Row
      icon={icon}
      title={label}
      subtitle={error ? errorText(error) : undefined}
      tone={destructive ? "danger" : undefined}
      disabled={isPending}
      onPress={ask}
      testID={testID}
    />
  );
}
