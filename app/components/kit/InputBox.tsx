import { useState, type ReactElement } from "react";
import { TextInput, View, type TextInputProps } from "react-native";
import { directionOf } from "utils/direction";
import { usePreferences } from "utils/preferences";
import { radius, space, themedStyles, usePalette } from "utils/theme";
import { Txt } from "./Txt";
import { maxFontScale, typeStyle } from "./typography";

export interface InputBoxProps extends TextInputProps {
  suffix?: string;
  /** For addresses and codes, which read left to right in every language. */
  ltr?: boolean;
  invalid?: boolean;
}

export function InputBox({
  suffix,
  ltr = false,
  invalid = false,
  style,
  onFocus,
  onBlur,
  ...input
}: InputBoxProps): ReactElement {
  const styles = useStyles();
  const palette = usePalette();
  const language = usePreferences((preferences) => preferences.language);
  const [focused, setFocused] = useState(false);
  const direction = ltr ? "ltr" : directionOf(language);

  return (
    <View
      style={[styles.box, focused && styles.focused, invalid && styles.invalid]}
    >
      <TextInput
        aria-invalid={invalid}
        placeholderTextColor={palette.muted}
        cursorColor={palette.green}
        keyboardAppearance={palette.scheme === "light" ? "light" : "dark"}
        maxFontSizeMultiplier={maxFontScale("body")}
        {...input}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          {
            fontFamily: typeStyle("body", language).fontFamily,
            writingDirection: direction,
            textAlign: direction === "rtl" ? "right" : "left",
          },
          input.multiline && styles.multiline,
          style,
        ]}
      />
      {suffix ? (
        <Txt tone="muted" style={styles.suffix}>
          {suffix}
        </Txt>
      ) : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.field,
    borderWidth: 1.5,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  focused: { borderColor: palette.green },
  invalid: { borderColor: palette.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 52,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    fontSize: 17,
    color: palette.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 112,
    paddingVertical: space.m,
    textAlignVertical: "top",
  },
  suffix: { paddingEnd: space.l },
}));
