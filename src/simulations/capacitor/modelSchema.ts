import { z, type ZodNumber, type ZodType } from 'zod';
import type { NumberParameter } from '../../types/parameters';
import type { CapacitorModel } from './model';
import { PARAMETERS } from './parameters';
import { MAXIMUM_SEGMENT_COUNT } from './segment';

/** The margin admits the rounding error of a full charge. */
const MAXIMUM_CHARGE = 1.001 * PARAMETERS.capacitance.maximum * PARAMETERS.sourceVoltage.maximum;
/** About 30 years. */
const MAXIMUM_SECONDS = 1e9;

function createRangeSchema({ minimum, maximum }: NumberParameter): ZodNumber {
  return z.number().min(minimum).max(maximum);
}

/** A segment that is sampled before its start grows exponentially, up to infinity. */
function isChronological({ pastSegments, segmentStartSeconds, secondsSinceToggle }: CapacitorModel): boolean {
  const startTimes = [...pastSegments.map(({ startSeconds }) => startSeconds), segmentStartSeconds];
  return (
    startTimes.every((seconds, index) => (index === 0 ? seconds === 0 : seconds > startTimes[index - 1])) &&
    segmentStartSeconds <= secondsSinceToggle
  );
}

const secondsSchema = z.number().min(0).max(MAXIMUM_SECONDS);
const chargeSchema = z.number().min(0).max(MAXIMUM_CHARGE);
const segmentSchema = z.object({
  startSeconds: secondsSchema,
  startCharge: chargeSchema,
  resistance: createRangeSchema(PARAMETERS.resistance),
  capacitance: createRangeSchema(PARAMETERS.capacitance),
  appliedVoltage: z.number().min(0).max(PARAMETERS.sourceVoltage.maximum),
});

export const modelSchema: ZodType<CapacitorModel> = z
  .object({
    secondsSinceToggle: secondsSchema,
    segmentStartSeconds: secondsSchema,
    segmentStartCharge: chargeSchema,
    pastSegments: z.array(segmentSchema).max(MAXIMUM_SEGMENT_COUNT),
    currentIntegral: z.number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER),
  })
  .refine(isChronological, 'segment start times must ascend from 0 to at most secondsSinceToggle');
