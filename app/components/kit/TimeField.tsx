import { minutesOfDay } from "@companion/core/time";
import Add from "@material-symbols/svg-400/rounded/add.svg";
import Remove from "@material-symbols/svg-400/rounded/remove.svg";
import { useFormat } from "hooks/useFormat";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { toLatinDigits } from "utils/digits";
import { space } from "utils/theme";
import { twoDigits } from "utils/timeFormatter";
import { Directed } from "./Directed";
import { Field, type FieldProps } from "./Field";
import { IconButton } from "./IconButton";
import { InputBox } from "./InputBox";
import { Txt } from "./Txt";

interface TimeFieldProps extends FieldProps {
  /** `HH:MM` on the 24-hour clock. */
  value: string;
  onChange: (time: string) => void;
}

type Part = "hour" | "minute";

const STEP_MINUTES = 15;
const DAY_MINUTES = 24 * 60;
const HIGHEST = { hour: 23, minute: 59 };

function readPart(part: Part, typed: string): number | null {
  const text = toLatinDigits(typed).trim();
  return /^\d*$/.test(text) && Number(text) <= HIGHEST[part]
    ? Number(text)
    : null;
}

/** Typed for an exact time, or stepped by quarter hours. */
export function TimeField({
  value,
  onChange,
  ...field
}: TimeFieldProps): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const [draft, setDraft] = useState<{
    part: Part;
    text: string;
    before: string;
  } | null>(null);
  const { label, testID } = field;
  const minutes = minutesOfDay(value);
  const clock = { hour: Math.floor(minutes / 60), minute: minutes % 60 };
  const invalid = draft !== null && readPart(draft.part, draft.text) === null;

  const report = ({ hour, minute }: typeof clock): void =>
    onChange(`${twoDigits(hour)}:${twoDigits(minute)}`);

  const stepTo = (steps: number): void => {
    const next = (steps * STEP_MINUTES + DAY_MINUTES) % DAY_MINUTES;
    setDraft(null);
    report({ hour: Math.floor(next / 60), minute: next % 60 });
  };

  const type = (part: Part, text: string): void => {
    const before = draft?.before ?? value;
    const typed = readPart(part, text);
    setDraft({ part, text, before });
    // "75" must not leave behind the "7" that was typed on the way.
    if (typed === null) onChange(before);
    else report({ ...clock, [part]: typed });
  };

  const box = (part: Part): ReactElement => (
    <View style={styles.part}>
      <InputBox
        aria-label={t(`common.time.${part}`, { label })}
        value={
          draft?.part === part
            ? draft.text
            : format.digits(twoDigits(clock[part]))
        }
        onChangeText={(text) => type(part, text)}
        onBlur={() => setDraft(null)}
        invalid={invalid && draft.part === part}
        keyboardType="number-pad"
        maxLength={2}
        selectTextOnFocus
        style={styles.digits}
        testID={testID && `${testID}-${part}`}
      />
    </View>
  );

  const range = {
    first: format.timeOfDay("00:00"),
    last: format.timeOfDay("23:59"),
  };
  return (
    <Field
      {...field}
      error={invalid ? t("common.time.invalid", range) : field.error}
    >
      <View style={styles.row} testID={testID}>
        <IconButton
          icon={Remove}
          label={t("common.time.earlier", { label })}
          onPress={() => stepTo(Math.ceil(minutes / STEP_MINUTES) - 1)}
          testID={testID && `${testID}-less`}
        />
        <Directed direction="ltr" style={[styles.row, styles.part]}>
          {box("hour")}
          <Txt variant="heading" aria-hidden>
            :
          </Txt>
          {box("minute")}
        </Directed>
        <IconButton
          icon={Add}
          label={t("common.time.later", { label })}
          onPress={() => stepTo(Math.floor(minutes / STEP_MINUTES) + 1)}
          testID={testID && `${testID}-more`}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.s },
  part: { flex: 1 },
  digits: { textAlign: "center", paddingHorizontal: 0 },
});
