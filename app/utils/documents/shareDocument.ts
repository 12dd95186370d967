import type { ServerInfo } from "@companion/core/account";
import type { MonthlyReport } from "@companion/core/analytics";
import type { Health } from "@companion/core/health";
import type { VehicleLink } from "@companion/core/vehicle";
import { api } from "api/client";
import { i18n } from "i18n";
import { fontFiles } from "utils/fonts";
import { createFormatter } from "utils/formatter";
import { usePreferences } from "utils/preferences";
import { certificatePage } from "./certificate";
import type { PageContext } from "./page";
import { fontAddress, sharePdf } from "./printer";
import { reportPage } from "./report";

export type DocumentRequest =
  { kind: "certificate" } | { kind: "report"; month: string };

/** The printer cannot reach the app's fonts. Cairo is always there, since a car's name may be Arabic in either language. */
async function embedFonts(language: PageContext["language"]): Promise<string> {
  const rules = Object.entries(fontFiles)
    .filter(([name]) => language === "en" || name.startsWith("Cairo"))
    .map(async ([name, file]) => {
      const [family, style = ""] = name.split("_");
      return `@font-face { font-family: ${family}; font-weight: ${parseInt(style)}; src: url(${await fontAddress(file)}); }`;
    });
  return (await Promise.all(rules)).join("\n");
}

async function contextOf(vehicle: VehicleLink): Promise<PageContext> {
  const preferences = usePreferences.getState();
  const { language } = preferences;
  const [{ simulated }, fontFaces] = await Promise.all([
    api.get<ServerInfo>("/server"),
    embedFonts(language),
  ]);
  return {
    vehicle,
    simulated,
    fontFaces,
    language,
    issuedAt: Date.now(),
    t: i18n.getFixedT(language),
    format: createFormatter(preferences),
  };
}

/** Always from fresh figures, since the document carries today's date. */
export async function shareDocument(
  vehicle: VehicleLink,
  request: DocumentRequest,
): Promise<void> {
  const path = `/vehicles/${vehicle.id}`;
  const context = await contextOf(vehicle);
  if (request.kind === "certificate") {
    const health = await api.get<Health>(`${path}/health`);
    return sharePdf(certificatePage(context, health), "battery-certificate");
  }
  const { month } = request;
  const report = await api.get<MonthlyReport>(`${path}/analytics/report`, {
    month,
  });
  return sharePdf(reportPage(context, report), `report-${month}`);
}
