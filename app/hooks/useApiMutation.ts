import {
  useMutation,
  useQueryClient,
  type UseMutationOptions,
  type UseMutationResult,
} from "@tanstack/react-query";
import { underPath } from "api/queryClient";

type Options<Reply, Input> = UseMutationOptions<Reply, Error, Input> & {
  /** GET paths to read again, with those below them, before the change counts as done. */
  invalidates?: string[];
};

export function useApiMutation<Reply, Input = void>(
  change: (input: Input) => Promise<Reply>,
  { invalidates = [], ...options }: Options<Reply, Input> = {},
): UseMutationResult<Reply, Error, Input> {
  const queryClient = useQueryClient();
  return useMutation({
    ...options,
    mutationFn: async (input) => {
      const reply = await change(input);
      await Promise.all(
        invalidates.map((path) =>
          queryClient.invalidateQueries(underPath(path)),
        ),
      );
      return reply;
    },
  });
}
