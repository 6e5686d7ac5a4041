import type { Catalog } from '../types/simulation';
import { circuit } from './circuit';

/** The simulations, in the order of the cards on Home. */
export const CATALOG: Catalog = [circuit];
