/** C */
export const ELEMENTARY_CHARGE = 1.602176634e-19;
/** 1/mol */
export const AVOGADRO_CONSTANT = 6.02214076e23;
/** J/K */
export const BOLTZMANN_CONSTANT = 1.380649e-23;
/** m/s */
export const SPEED_OF_LIGHT = 299792458;
/** N·m²/C² */
export const COULOMB_CONSTANT = 8.9875517862e9;
/** T·m/A */
export const VACUUM_PERMEABILITY = 1.25663706127e-6;
/** rad */
export const FULL_TURN = 2 * Math.PI;
/** rad */
export const QUARTER_TURN = FULL_TURN / 4;
