import { installAccounts } from "./accounts";
import { installAlerts } from "./alerts";
import { installAnalytics } from "./analytics";
import { installAutomations } from "./automations";
import { installBudget } from "./budget";
import { installCommands } from "./commands";
import { installSnapshotRoute } from "./fleet/routes";
import { installHealth } from "./health";
import { installHistory } from "./history";
import { installBrowserApp } from "./http/browserApp";
import { installServiceRoutes } from "./http/serviceRoutes";
import { installLiveChannel } from "./live/channel";
import { installMaker } from "./maker";
import { installPolling } from "./polling";
import { installRouting } from "./routing";
import { installSchedules } from "./schedules";
import type { Services } from "./services";
import { installStations } from "./stations";
import { installStreaming } from "./streaming";
import { installVehicles } from "./vehicles";

/** In order: a feature may use what those before it add to the services. */
export const features: ((services: Services) => void | Promise<void>)[] = [
  installServiceRoutes,
  installSnapshotRoute,
  installLiveChannel,
  installMaker,
  installAccounts,
  installVehicles,
  installBudget,
  installPolling,
  installStreaming,
  installCommands,
  installSchedules,
  installHistory,
  installAlerts,
  installHealth,
  installAnalytics,
  installAutomations,
  installStations,
  installRouting,
  installBrowserApp,
];
