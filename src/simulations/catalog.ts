import type { Catalog } from '../types/simulation';
import { bfield } from './bfield';
import { capacitor } from './capacitor';
import { circuit } from './circuit';
import { efield } from './efield';
import { generator } from './generator';
import { hall } from './hall';
import { induction } from './induction';
import { ionic } from './ionic';
import { transformer } from './transformer';
import { wave } from './wave';

/** The simulations, in the order of the cards on Home. */
export const CATALOG: Catalog = [
  efield,
  circuit,
  induction,
  capacitor,
  bfield,
  wave,
  transformer,
  hall,
  generator,
  ionic,
];
