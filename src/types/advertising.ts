import type { Language } from './translation';

export interface Banner {
  /** An `https:` address. A banner without one is not pressable. */
  readonly linkUrl?: string;
  readonly text: Readonly<Record<Language, { readonly headline: string; readonly body: string }>>;
  /** Paths in a 48 × 48 view box. */
  readonly artwork: {
    readonly backgroundColor: string;
    readonly paths: readonly { readonly data: string; readonly fill?: string; readonly stroke?: string }[];
  };
}

export interface AdProvider {
  /** Resolves to null when there is no banner to show. Never rejects. */
  loadBanner(): Promise<Banner | null>;
}
