import type { CommandName } from "@companion/core/commandCatalogue";
import PlayPause from "@material-symbols/svg-400/rounded/play_pause.svg";
import Next from "@material-symbols/svg-400/rounded/skip_next.svg";
import Previous from "@material-symbols/svg-400/rounded/skip_previous.svg";
import Quieter from "@material-symbols/svg-400/rounded/volume_down.svg";
import Louder from "@material-symbols/svg-400/rounded/volume_up.svg";
import { Directed } from "components/kit/Directed";
import type { Glyph } from "components/kit/Icon";
import { IconButton } from "components/kit/IconButton";
import { useCommand } from "hooks/useCommand";
import { useCommandText } from "hooks/useCommandText";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "utils/theme";
import { CommandStatus } from "./CommandStatus";

const keys: [CommandName, Glyph][] = [
  ["media_volume_down", Quieter],
  ["media_prev_track", Previous],
  ["media_toggle_playback", PlayPause],
  ["media_next_track", Next],
  ["media_volume_up", Louder],
];

/** Playback keys keep their order in Arabic, as they do on every player. */
export function MediaKeys(): ReactElement {
  const text = useCommandText();
  const control = useCommand("media_toggle_playback");
  return (
    <View style={styles.block}>
      <Directed direction="ltr" style={styles.keys}>
        {keys.map(([command, icon]) => (
          <IconButton
            key={command}
            icon={icon}
            label={text.name(command)}
            disabled={control.disabled}
            onPress={() => void control.send(command)}
            testID={`command-${command}`}
          />
        ))}
      </Directed>
      <CommandStatus control={control} testID="media-status" />
    </View>
  );
}

const styles = StyleSheet.create({
  block: { gap: space.l, padding: space.l },
  keys: { flexDirection: "row", justifyContent: "space-between" },
});
