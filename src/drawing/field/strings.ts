import type { JapaneseStrings, StringKey, Translate } from '../../types/translation';

/** Text that both field simulations include in their own strings. */
export const FIELD_STRINGS_EN = {
  field: {
    tapToPlace: 'Tap to place',
    weak: 'Weak',
    strong: 'Strong',
    position: '{{x}}% from the left and {{y}}% from the bottom',
    move: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
  },
};

type FieldStrings = typeof FIELD_STRINGS_EN & {
  readonly limitReached: string;
  readonly actions: {
    readonly selectNext: string;
    readonly remove: string;
    readonly reverse: string;
    readonly moveProbe: typeof FIELD_STRINGS_EN.field.move;
  };
};

/** Either simulation's `translate`, limited to the keys that both have. */
export type FieldTranslate = (key: StringKey<FieldStrings>, values?: Parameters<Translate>[1]) => string;

export const FIELD_STRINGS_JA: JapaneseStrings<typeof FIELD_STRINGS_EN> = {
  field: {
    tapToPlace: 'タップして置く',
    weak: '弱い',
    strong: '強い',
    position: '左から {{x}}%、下から {{y}}% の位置',
    move: { left: '左へ動かす', right: '右へ動かす', up: '上へ動かす', down: '下へ動かす' },
  },
};
