import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';

const SPACE_BEFORE_UNIT =
  /(?<=[\d⁰¹²³⁴⁵⁶⁷⁸⁹]) (?=[pnµmckM]?(?:[ACFJKNSTVWΩms]|Hz|Wb|rad|mol|units?)(?![A-Za-z]))/g;

/** Running text in which a line never breaks between a number and its unit. */
export function Paragraph({ text }: { readonly text: string }): ReactElement {
  return <AppText>{text.replace(SPACE_BEFORE_UNIT, '\u00A0')}</AppText>;
}
