import { useCommand, type CommandControl } from "hooks/useCommand";
import { useSnapshot } from "hooks/useSnapshot";
import { useTranslation } from "react-i18next";
import { tiles, type Tile, type TileName } from "utils/controlTiles";

export function useTile(name: TileName): {
  tile: Tile;
  control: CommandControl;
} {
  const { t } = useTranslation();
  const tile = useSnapshot<Tile>((snapshot) => tiles[name](snapshot, t));
  return { tile, control: useCommand(tile.command, tile.params) };
}
