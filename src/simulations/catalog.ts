import type { Catalog } from '../types/simulation';
import { circuit } from './circuit';
import { ionic } from './ionic';

/** The simulations, in the order of the cards on Home. */
export const CATALOG: Catalog = [circuit, ionic];
