import { z } from 'zod';
import type { Banner } from '../types/advertising';

const NUMBER = String.raw`-?\d{1,3}(?:\.\d{1,3})?`;
const ARGUMENT_COUNTS: Readonly<Record<string, number>> = {
  m: 2,
  l: 2,
  h: 1,
  v: 1,
  c: 6,
  s: 4,
  q: 4,
  t: 2,
  z: 0,
};
const COMMAND = new RegExp(`^[mlhvcsqtz] ?(?:${NUMBER}(?:[ ,]${NUMBER}|(?=-)${NUMBER})*)? ?$`, 'i');

/** The native path parser throws on malformed data, which would crash Home, so each command is checked here. */
function isValidPathData(data: string): boolean {
  const hasValidArguments = (command: string): boolean => {
    const expectedCount = ARGUMENT_COUNTS[command[0].toLowerCase()];
    const actualCount = command.match(new RegExp(NUMBER, 'g'))?.length ?? 0;
    return expectedCount === 0 ? actualCount === 0 : actualCount > 0 && actualCount % expectedCount === 0;
  };
  const commands = data.match(/[a-z][^a-z]*/gi) ?? [];
  return /^m/i.test(data) && commands.every((command) => COMMAND.test(command) && hasValidArguments(command));
}

const colorSchema = z.string().regex(/^#[0-9a-f]{6}$/i);
const textSchema = z.object({ headline: z.string().trim().min(1).max(60), body: z.string().trim().max(120) });

export const bannerSchema: z.ZodType<Banner> = z.object({
  // React Native's URL class does not validate its input, so the link is checked as text.
  linkUrl: z
    .string()
    .max(2048)
    .regex(/^https:\/\/[a-z0-9.-]+(?::\d+)?(?:[/?#]\S*)?$/i)
    .optional(),
  text: z.object({ en: textSchema, ja: textSchema }),
  artwork: z.object({
    backgroundColor: colorSchema,
    paths: z
      .array(
        z.object({
          data: z.string().max(4096).refine(isValidPathData),
          fill: colorSchema.optional(),
          stroke: colorSchema.optional(),
        }),
      )
      .max(32),
  }),
});
