import { z } from "zod";

export const pageQuerySchema = z.object({
  cursor: z
    .string()
    .regex(
      /^\d{1,15}_[\w-]{1,64}$/,
      "must be the `next` value of an earlier page",
    )
    .optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function pageSchema<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), next: z.string().nullable() });
}

export const errorSchema = z.object({ code: z.string(), message: z.string() });
export type ErrorBody = z.infer<typeof errorSchema>;
