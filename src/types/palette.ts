/** The colors of one theme. A physical quantity has one color in drawings, formulas, sliders and graphs. */
export interface Palette {
  readonly background: string;
  readonly surface: string;
  readonly surfaceVariant: string;
  readonly outline: string;
  readonly onSurface: string;
  readonly onSurfaceVariant: string;
  readonly primary: string;
  readonly onPrimary: string;
  readonly primaryContainer: string;
  readonly error: string;
  readonly canvas: string;

  /** Positive charge, north pole and electric field. */
  readonly positive: string;
  /** Negative charge, south pole and the magnetic field of the wave. */
  readonly negative: string;
  readonly current: string;
  /** Voltage, potential and EMF. */
  readonly voltage: string;
  /** Stored charge and force. */
  readonly charge: string;
  /** Magnetic field and flux. */
  readonly flux: string;
  readonly copper: string;
  readonly wire: string;

  /** Solid fills that carry an `onFill` sign or letter. */
  readonly positiveFill: string;
  readonly negativeFill: string;
  readonly onFill: string;
  /** Emitted light and heat. */
  readonly glow: string;
}

export type ColorName = keyof Palette;
