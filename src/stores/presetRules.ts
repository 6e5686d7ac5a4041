import type { Preset } from '../types/storedData';

export const MAXIMUM_NAME_LENGTH = 40;
export const MAXIMUM_PRESETS_PER_TYPE = 200;

export type PresetErrorCode = 'emptyName' | 'nameTooLong' | 'duplicateName' | 'limitReached' | 'writeFailed';

export class PresetRuleError extends Error {
  constructor(
    readonly code: PresetErrorCode,
    name: string,
  ) {
    super(`Preset name ${JSON.stringify(name.slice(0, 2 * MAXIMUM_NAME_LENGTH))} was rejected: ${code}`);
  }
}

/** Spaces, control characters and zero-width characters. */
const INVISIBLE_TEXT = /^[\s\p{Cc}\p{Cf}]*$/u;

/** The round trip through uppercase folds letters such as ß and ς, which `toLowerCase` alone leaves distinct. */
function foldName(name: string): string {
  return name.normalize('NFKC').toLowerCase().toUpperCase().toLowerCase();
}

/** Returns the trimmed name, or throws a `PresetRuleError`. `otherPresets` are those of the same type. */
export function validateName(typedName: string, otherPresets: readonly Preset[]): string {
  const name = typedName.trim();
  if (INVISIBLE_TEXT.test(name)) {
    throw new PresetRuleError('emptyName', name);
  }
  if ([...name].length > MAXIMUM_NAME_LENGTH) {
    throw new PresetRuleError('nameTooLong', name);
  }
  const foldedName = foldName(name);
  if (otherPresets.some((preset) => foldName(preset.name) === foldedName)) {
    throw new PresetRuleError('duplicateName', name);
  }
  return name;
}
