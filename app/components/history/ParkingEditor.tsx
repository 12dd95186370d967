import { positionOf } from "@companion/core/geo";
import { parkingLimits, type ParkingSpot } from "@companion/core/parking";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { confirm } from "components/kit/confirm";
import { Screen } from "components/kit/Screen";
import { TextField } from "components/kit/TextField";
import { Txt } from "components/kit/Txt";
import { useFormat } from "hooks/useFormat";
import { useParkingDraft } from "hooks/useParkingDraft";
import { useSnapshot } from "hooks/useSnapshot";
import { useVehicle } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ParkingPhotos } from "./ParkingPhotos";
import { PlaceMap } from "./PlaceMap";

/** Without `spot`, a new one where the car was last seen. */
export function ParkingEditor({ spot }: { spot?: ParkingSpot }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { timeZone } = useVehicle();
  const car = useSnapshot(({ lat, lon }) => ({ lat, lon }));
  const { draft, change, attach, save, remove } = useParkingDraft(spot);
  const position = positionOf(spot ?? car);
  const label = t("history.parking.spot");
  const busy = save.isPending || remove.isPending;
  const failure = save.error ?? remove.error;

  // Pasted text is kept whole, so that the user chooses what to cut.
  function excess(text: string, limit: number): string | undefined {
    const over = text.trim().length - limit;
    return over > 0 ? t("history.parking.tooLong", { limit, over }) : undefined;
  }
  const floorError = excess(draft.floor, parkingLimits.floorLength);
  const noteError = excess(draft.note, parkingLimits.noteLength);

  async function askToDelete(): Promise<void> {
    const agreed = await confirm({
      title: t("history.parking.deleteTitle"),
      message: t("history.parking.deleteMessage"),
      confirmLabel: t("common.delete"),
      destructive: true,
    });
    if (agreed) remove.mutate();
  }

  return (
    <Screen
      title={label}
      leave="close"
      testID="parking-editor"
      footer={
        <>
          {failure && (
            <Banner
              tone="danger"
              message={errorText(failure)}
              testID="parking-error"
            />
          )}
          <Button
            label={t("common.save")}
            busy={save.isPending}
            disabled={busy || Boolean(floorError ?? noteError)}
            onPress={() => save.mutate()}
            testID="save-parking"
          />
        </>
      }
    >
      <Txt tone="muted">
        {spot
          ? format.dateTime(spot.at, timeZone)
          : t("history.parking.lastSeen")}
      </Txt>
      <PlaceMap
        label={t("history.parking.map")}
        markers={position ? [{ id: "spot", position, label }] : []}
        height={180}
      />
      <TextField
        label={t("history.parking.floor")}
        value={draft.floor}
        onChangeText={(floor) => change({ floor })}
        error={floorError}
        autoCorrect={false}
        testID="parking-floor"
      />
      <TextField
        label={t("history.parking.note")}
        value={draft.note}
        onChangeText={(note) => change({ note })}
        hint={t("history.parking.length", {
          length: draft.note.trim().length,
          limit: parkingLimits.noteLength,
        })}
        error={noteError}
        multiline
        testID="parking-note"
      />
      <ParkingPhotos
        names={draft.photos}
        onAdd={attach}
        onRemove={(name) =>
          change({ photos: draft.photos.filter((other) => other !== name) })
        }
      />
      {spot && (
        <Button
          variant="danger"
          label={t("history.parking.delete")}
          busy={remove.isPending}
          disabled={busy}
          onPress={askToDelete}
          testID="delete-parking"
        />
      )}
    </Screen>
  );
}
