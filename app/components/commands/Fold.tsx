import { catalogue, commandNames } from "@companion/core/commandCatalogue";
import type { CommandFold } from "@companion/core/commandSpec";
import Shield from "@material-symbols/svg-400/rounded/admin_panel_settings.svg";
import Collapse from "@material-symbols/svg-400/rounded/keyboard_arrow_up.svg";
import Expand from "@material-symbols/svg-400/rounded/keyboard_arrow_down.svg";
import More from "@material-symbols/svg-400/rounded/more_horiz.svg";
import Music from "@material-symbols/svg-400/rounded/music_note.svg";
import Cog from "@material-symbols/svg-400/rounded/settings.svg";
import { Card } from "components/kit/Card";
import { Icon, type Glyph } from "components/kit/Icon";
import { RowContent, rowStyles } from "components/kit/RowContent";
import { Touchable } from "components/kit/Touchable";
import { useCommandBar } from "hooks/useCommandBar";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { CommandRow } from "./CommandRow";
import { MediaKeys } from "./MediaKeys";

const icons: Partial<Record<CommandFold, Glyph>> = {
  media: Music,
  restrictions: Shield,
  system: Cog,
};

/** The catalogue's rarer commands, out of the way until asked for. What this car lacks comes last. */
export function Fold({ fold }: { fold: CommandFold }): ReactElement {
  const { t } = useTranslation();
  const barOf = useCommandBar();
  const [open, setOpen] = useState(false);
  const commands = commandNames
    .filter((command) => open && catalogue[command].fold === fold)
    .sort(
      (a, b) =>
        Number(barOf(a) === "not_available") -
        Number(barOf(b) === "not_available"),
    );

  return (
    <Card flush>
      <Touchable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={rowStyles.row}
        testID={`fold-${fold}`}
      >
        <RowContent
          icon={icons[fold] ?? More}
          title={t(`commands.folds.${fold}`)}
        />
        <Icon icon={open ? Collapse : Expand} tone="muted" />
      </Touchable>
      {open && fold === "media" && <MediaKeys />}
      {commands.map((command) => (
        <CommandRow key={command} command={command} />
      ))}
    </Card>
  );
}
