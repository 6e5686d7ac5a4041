/** Builds the parts of an `Explanation` from a simulation's strings. */
import type { ExplainedVariable, ExplanationLevel, ExplanationSection } from '../types/explanation';
import type { StringKey, StringTree, Translate } from '../types/translation';

export interface VariableDefinition<Strings> extends Pick<ExplainedVariable, 'symbol' | 'color'> {
  /** Replaces the name at middle-school level, where Japanese textbooks use another term for a field. */
  readonly middleSchoolNameKey?: StringKey<Strings>;
}

/** Returns the section whose strings are `headings.<topic>` and `<level>.<topic>`. */
export function createSection<
  Strings extends Record<'headings' | Level, StringTree>,
  Level extends ExplanationLevel,
>(
  translate: Translate<Strings>,
  level: Level,
  topic: keyof Strings['headings'] & keyof Strings[Level] & string,
  formulas?: readonly string[],
): ExplanationSection {
  return {
    heading: translate(`headings.${topic}` as StringKey<Strings>),
    text: translate(`${level}.${topic}` as StringKey<Strings>),
    formulas,
  };
}

/** Returns a row of the variable table for each of `keys`, whose strings are `variables.<key>.name` and `.meaning`. */
export function describeVariables<
  Strings extends { variables: StringTree },
  Key extends keyof Strings['variables'] & string,
>(
  { level, translate }: { readonly level: ExplanationLevel; readonly translate: Translate<Strings> },
  keys: readonly Key[],
  definitions: Record<Key, VariableDefinition<Strings>>,
  values: Record<Key, string>,
): ExplainedVariable[] {
  return keys.map((key) => {
    const { symbol, color, middleSchoolNameKey } = definitions[key];
    const nameKey = `variables.${key}.name` as StringKey<Strings>;
    return {
      symbol,
      color,
      name: translate(level === 'middleSchool' ? (middleSchoolNameKey ?? nameKey) : nameKey),
      meaning: translate(`variables.${key}.meaning` as StringKey<Strings>),
      value: values[key],
    };
  });
}
