import type { Catalog } from '../types/simulation';
import { capacitor } from './capacitor';
import { circuit } from './circuit';
import { generator } from './generator';
import { hall } from './hall';
import { induction } from './induction';
import { ionic } from './ionic';
import { transformer } from './transformer';
import { wave } from './wave';

/** The simulations, in the order of the cards on Home. */
export const CATALOG: Catalog = [circuit, induction, capacitor, wave, transformer, hall, generator, ionic];
