import { positionOf } from "@companion/core/geo";
import {
  newScheduleSchema,
  scheduleDefaults,
  type ChargeSchedule,
  type ScheduleChange,
  type ScheduleSettings,
} from "@companion/core/schedule";
import { api } from "api/client";
import { DAILY_LIMIT } from "components/charging/LimitBar";
import { Banner } from "components/kit/Banner";
import { Button } from "components/kit/Button";
import { Card } from "components/kit/Card";
import { confirm } from "components/kit/confirm";
import { Screen } from "components/kit/Screen";
import { ToggleRow } from "components/kit/ToggleRow";
import { ConnectionBanner } from "components/vehicle/ConnectionBanner";
import { useApiMutation } from "hooks/useApiMutation";
import { useConnection } from "hooks/useConnection";
import { useSnapshot } from "hooks/useSnapshot";
import { useUnsavedGuard } from "hooks/useUnsavedGuard";
import { useVehiclePath } from "hooks/useVehicle";
import { errorText } from "i18n/errorText";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { ScheduleFields } from "./ScheduleFields";
import { ScheduleNotice } from "./ScheduleNotice";
import { SchedulePlace } from "./SchedulePlace";

const blank: ScheduleSettings = {
  ...scheduleDefaults,
  days: [0, 1, 2, 3, 4, 5, 6],
  startTime: "23:00",
  targetPct: DAILY_LIMIT,
};

export function ScheduleEditor({
  schedule,
}: {
  schedule?: ChargeSchedule;
}): ReactElement {
  const { t } = useTranslation();
  const path = useVehiclePath("/schedules");
  const { canCommand, online } = useConnection();
  const carPlace = useSnapshot(positionOf);
  const [edits, setEdits] = useState<ScheduleChange>({});
  const leave = useUnsavedGuard(Object.keys(edits).length > 0);
  const edit = (change: ScheduleChange): void =>
    setEdits((before) => ({ ...before, ...change }));
  const draft = {
    ...(schedule ?? { ...blank, lat: null, lon: null, ...carPlace }),
    ...edits,
  };
  const checked = newScheduleSchema.safeParse(draft);

  const own = `${path}/${schedule?.id}`;
  const options = { invalidates: [path], onSuccess: leave };
  const saving = useApiMutation(
    () =>
      schedule ? api.put(own, checked.data) : api.post(path, checked.data),
    options,
  );
  const removing = useApiMutation(
    (forget: boolean) => api.delete(`${own}?forget=${forget}`),
    options,
  );
  const error = saving.error ?? removing.error;

  async function remove(kind: "delete" | "forget"): Promise<void> {
    const question = {
      title: t(`charging.editor.${kind}.title`),
      message: t(`charging.editor.${kind}.message`),
      confirmLabel: t("common.delete"),
      destructive: true,
    };
    if (await confirm(question)) removing.mutate(kind === "forget");
  }

  const footer = (
    <>
      {error && (
        <Banner
          tone="danger"
          message={errorText(error)}
          testID="schedule-error"
        />
      )}
      <Button
        label={t("charging.editor.save")}
        onPress={saving.mutate}
        busy={saving.isPending}
        disabled={!checked.success || !canCommand || removing.isPending}
        testID="schedule-save"
      />
    </>
  );
  return (
    <Screen
      title={t(schedule ? "charging.editor.title" : "charging.editor.newTitle")}
      leave="close"
      footer={footer}
      testID="schedule-editor"
    >
      <ConnectionBanner />
      {schedule && <ScheduleNotice schedule={schedule} />}
      {schedule && (
        <Card flush>
          <ToggleRow
            title={t("charging.editor.enabled")}
            value={draft.enabled}
            onChange={(enabled) => edit({ enabled })}
            testID="schedule-enabled"
          />
        </Card>
      )}
      <ScheduleFields value={draft} onChange={edit} />
      <SchedulePlace place={positionOf(draft)} onChange={edit} />
      {schedule && (
        <Button
          variant="danger"
          label={t("charging.editor.delete.action")}
          onPress={() => void remove("delete")}
          busy={removing.isPending}
          disabled={!online}
          testID="schedule-delete"
        />
      )}
      {schedule?.carStatus === "not_removed" && (
        <Button
          variant="quiet"
          label={t("charging.editor.forget.action")}
          onPress={() => void remove("forget")}
          disabled={!online}
          testID="schedule-forget"
        />
      )}
    </Screen>
  );
}
