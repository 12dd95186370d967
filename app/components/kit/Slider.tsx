import { roundTo } from "@companion/core/units";
import CommunitySlider from "@react-native-community/slider";
import { useState, type KeyboardEvent, type ReactElement } from "react";
import { I18nManager, Platform, StyleSheet, View } from "react-native";
import { useDirection } from "utils/direction";
import { phoneLanguage } from "utils/preferences";
import { TOUCH_TARGET, usePalette } from "utils/theme";

interface SliderProps {
  label: string;
  value: number;
  min: number;
  max: number;
  step?: number;
  /** A coarser step for dragging. Keys and screen readers keep `step`. */
  detent?: number;
  /** What a screen reader says for the value. */
  valueText: string;
  onChange?: (value: number) => void;
  onCommit: (value: number) => void;
  /** The browser took the touch away, so the drag ends with no value. */
  onCancel?: () => void;
  disabled?: boolean;
  /** Invisible and filling its parent, to make a drawn bar draggable. */
  bare?: boolean;
  /** The part that is dragged has this with `-track`. */
  testID?: string;
}

/** Left alone, iOS's slider follows the phone's language, Android's the native layout, and the browser's nothing. */
function runsRightToLeft(): boolean {
  if (Platform.OS === "ios") return phoneLanguage() === "ar";
  return Platform.OS === "android" && I18nManager.isRTL;
}

export function Slider({
  label,
  value,
  min,
  max,
  step = 1,
  detent = step,
  valueText,
  onChange,
  onCommit,
  onCancel,
  disabled = false,
  bare = false,
  testID,
}: SliderProps): ReactElement {
  const palette = usePalette();
  const rightToLeft = useDirection() === "rtl";
  // Nothing moves the thumb under a finger, and it goes back to `value` on release.
  const [held, setHeld] = useState<number | null>(null);

  const tidy = (raw: number): number =>
    Math.min(max, Math.max(min, roundTo(raw, 4)));
  const hold = (raw: number): void => {
    setHeld(tidy(raw));
    onChange?.(tidy(raw));
  };
  const cancel = (): void => {
    setHeld(null);
    onCancel?.();
  };
  const commit = (raw: number): void => {
    setHeld(null);
    onCommit(tidy(raw));
  };
  const nudge = (by: number): void => {
    if (!disabled && tidy(value + by) !== value) commit(value + by);
  };

  const onKeyDown = (event: KeyboardEvent): void => {
    const right = rightToLeft ? -step : step;
    const by = {
      ArrowUp: step,
      ArrowDown: -step,
      ArrowRight: right,
      ArrowLeft: -right,
      PageUp: 5 * step,
      PageDown: -5 * step,
      Home: min - value,
      End: max - value,
    }[event.key];
    if (by === undefined) return;
    event.preventDefault();
    nudge(by);
  };

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={label}
      aria-valuemin={min}
      aria-valuemax={max}
      aria-valuenow={value}
      aria-valuetext={valueText}
      aria-disabled={disabled}
      accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
      onAccessibilityAction={({ nativeEvent }) =>
        nudge(nativeEvent.actionName === "increment" ? step : -step)
      }
      {...(Platform.OS === "web" && { onKeyDown, tabIndex: disabled ? -1 : 0 })}
      style={[
        bare ? StyleSheet.absoluteFill : styles.frame,
        disabled && styles.disabled,
      ]}
      testID={testID}
    >
      <CommunitySlider
        aria-hidden={Platform.OS === "web"}
        importantForAccessibility={Platform.OS === "android" ? "no" : undefined}
        value={held ?? value}
        minimumValue={min}
        maximumValue={max}
        step={detent}
        inverted={rightToLeft !== runsRightToLeft()}
        disabled={disabled}
        tapToSeek
        onSlidingStart={hold}
        onValueChange={hold}
        onResponderTerminate={Platform.OS === "web" ? cancel : undefined}
        onSlidingComplete={commit}
        minimumTrackTintColor={bare ? "transparent" : palette.green}
        maximumTrackTintColor={bare ? "transparent" : palette.line}
        thumbTintColor={bare ? "transparent" : palette.green}
        style={styles.track}
        testID={testID && `${testID}-track`}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { height: TOUCH_TARGET },
  // A drag in a browser must not turn into a scroll or a selection, which would end it unreported.
  track: {
    flex: 1,
    ...Platform.select({
      web: { touchAction: "none", userSelect: "none", cursor: "pointer" },
    }),
  },
  disabled: { opacity: 0.45 },
});
