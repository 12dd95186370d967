import { useQuery } from "@tanstack/react-query";
import { notifier } from "utils/notifier";
import type { NoticePermission } from "utils/notifierTypes";
import { pushGateway } from "utils/pushGateway";

interface PermissionControl {
  permission: NoticePermission | undefined;
  request(): Promise<NoticePermission | undefined>;
}

/** Read again whenever the app comes to the front, as it does after the system's settings. */
export function useNoticePermission(): PermissionControl {
  const { data, refetch } = useQuery({
    queryKey: ["noticePermission"],
    queryFn: () => notifier.permission(),
    staleTime: 0,
  });
  return {
    permission: data,
    async request() {
      await notifier.requestPermission();
      // A charge under way can now have its estimate.
      pushGateway.collect().catch(() => undefined);
      return (await refetch()).data;
    },
  };
}
