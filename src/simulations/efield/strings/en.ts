import { FIELD_STRINGS_EN } from '../../../drawing/field/strings';

export const en = {
  ...FIELD_STRINGS_EN,
  title: 'Electric field',
  subject: 'Coulomb’s law',
  parameters: {
    showsLines: 'Lines',
    showsStrength: 'Strength',
    showsEquipotentials: 'Equipotentials',
    showsProbe: 'Probe',
  },
  canvas: { gestures: 'Tap for +, hold for −, drag to move', contourInterval: 'Every {{interval}}' },
  limitReached: 'Maximum {{maximumCount}} charges',
  readouts: { fieldStrength: 'Field at probe', chargeCount: 'Charges' },
  actions: {
    addPositive: 'Add a positive charge',
    addNegative: 'Add a negative charge',
    selectNext: 'Select the next charge',
    remove: 'Remove the charge',
    reverse: 'Change the sign',
    moveProbe: {
      left: 'Move the probe left',
      right: 'Move the probe right',
      up: 'Move the probe up',
      down: 'Move the probe down',
    },
  },
  description: {
    empty: 'An empty canvas. Add a charge to see its electric field.',
    charges_one: '{{count}} charge: {{positiveCount}} positive and {{negativeCount}} negative.',
    charges_other: '{{count}} charges: {{positiveCount}} positive and {{negativeCount}} negative.',
    positiveSelected: 'A positive charge is selected, {{position}}.',
    negativeSelected: 'A negative charge is selected, {{position}}.',
    probe: 'The probe, {{position}}, reads {{fieldStrength}} and {{potential}}.',
  },
  variables: {
    fieldStrength: { name: 'Field strength', meaning: 'Force on each coulomb at the probe' },
    potential: { name: 'Potential', meaning: 'Potential energy of each coulomb at the probe' },
    force: { name: 'Force', meaning: 'On a +1 nC charge held at the probe' },
    charge: { name: 'Charge', meaning: 'Size of each charge, + or −' },
    distance: { name: 'Distance', meaning: 'From the probe to the nearest charge' },
    coulombConstant: { name: 'Coulomb constant', meaning: 'In a vacuum' },
    netCharge: { name: 'Net charge', meaning: 'Sum of all the charges on the canvas' },
  },
  headings: {
    lines: 'Reading the lines',
    distance: 'Weaker with distance',
    superposition: 'Fields add as arrows',
    potential: 'Potential',
    gauss: 'Gauss’s law',
  },
  middleSchool: {
    fieldName: 'Field strength',
    principle:
      'Rub a balloon on your hair and it pulls on the hair without touching it. Every charge changes the space around it, so that other charges there feel a push or a pull. That is its electric field. Like charges repel and opposite charges attract, and the stronger the field, the larger the force.',
    lines:
      'Imagine holding a tiny + charge at any spot. The line through that spot shows which way it would be pushed: away from + charges and toward − charges. Where the lines crowd together and the color is most intense, the push is strong. Drag the probe around to feel out the field.',
    distance:
      'The field fades quickly as you move away from a charge. At twice the distance it is only a quarter as strong, and at three times the distance, a ninth. The sign ∝ means “is proportional to”.',
  },
  highSchool: {
    principle:
      'The electric field at a point is the force that each coulomb of positive charge would feel there. By Coulomb’s law, the field of a point charge points away from + and toward −, and falls with the square of the distance. E₁ is the field at the probe from the nearest charge alone.',
    superposition:
      'Each charge makes its field as if the others were not there, and the fields add as vectors. In the sum, the r with a hat is an arrow of length 1 that points from charge i toward the probe. The total has one direction at each point, so field lines never cross. Where the arrows cancel, the field is zero.',
    potential:
      'The potential is the work needed to bring one coulomb to a point from far away. It has no direction, so the contributions add as signed numbers. Equipotentials are like the contours of a map: field lines cross them at right angles, running downhill, and the field is strongest where they are closest.',
  },
  university: {
    principle:
      'Maxwell’s equations are linear, so the field of static point charges is the vector sum of their Coulomb fields, each along the unit vector from its charge to the field point. ε₀ is the permittivity of free space. Far from the group, the lowest nonzero multipole dominates: 1/r² for a net charge, 1/r³ for a dipole, 1/r⁴ for a quadrupole.',
    gauss:
      'The inverse square makes the flux through a closed surface depend only on the charge Q inside it; the value below is for a surface around all the charges. In empty space ∇·E = 0, so lines begin and end only on charges. The canvas is a plane cut through a three-dimensional field, so the count of lines in it is not a measure of flux.',
    potential:
      'A static field has no curl, so it is the gradient of a potential. Away from the charges, V obeys Laplace’s equation and has no maximum or minimum. Every null point of the field is therefore a saddle, and no arrangement of fixed charges can hold another charge in stable equilibrium: this is Earnshaw’s theorem.',
  },
  examples: {
    dipole: { title: 'Dipole', description: 'Lines run from + to −' },
    likeCharges: { title: 'Like charges', description: 'The field is zero halfway between' },
    parallelPlates: { title: 'Parallel plates', description: 'Two rows make an almost uniform field' },
    quadrupole: { title: 'Quadrupole', description: 'Four charges around a null point' },
    singleCharge: { title: 'One charge', description: 'The probe 0.5 m from a + charge' },
    zeroPotential: { title: 'Zero potential', description: 'The equipotentials of a dipole' },
  },
  questions: {
    middleSchool: {
      prompt:
        'Two equal positive charges sit side by side. How strong is the field halfway between them, compared with that of one charge alone?',
      answers: { doubles: 'Twice as strong', zero: 'Zero', unchanged: 'The same' },
      reason:
        'One charge pushes to the right and the other pushes just as hard to the left, so the two pushes cancel.',
    },
    highSchool: {
      prompt:
        'The probe reads 144 V/m at 0.25 m from a lone charge. You move it out to 0.5 m. What does it read?',
      answers: { quarter: 'About 36 V/m', half: 'About 72 V/m', eighth: 'About 18 V/m' },
      reason:
        'The field falls as 1/r², so twice the distance leaves a quarter of it. The potential falls as 1/r, and only halves.',
    },
    university: {
      prompt:
        'Charges of +1 nC and −1 nC are 0.4 m apart. What are the field and the potential halfway between them?',
      answers: {
        bothZero: 'Both are zero',
        fieldZero: 'Only the field is zero',
        potentialZero: 'Only the potential is zero',
      },
      reason:
        'The potentials, +45 V and −45 V, cancel. Both fields point toward the negative charge and add to 449 V/m. The field is the slope of V, not its value.',
    },
  },
  misconception: {
    claim: '“A field line is the path that a charge would follow.”',
    correction:
      'A line shows the direction of the force, not of the motion. A released charge gathers speed and swings wide of a curved line. The glowing dots only mark the direction, and the field is just as real between the lines.',
  },
  limitations:
    'The charges are points of ±1 nC, held still in a vacuum on a canvas 1 m wide. The picture is a flat slice of a three-dimensional field. Within 2 cm of a charge the field is limited so that it stays finite, and the probe does not disturb what it measures.',
};

export type ElectricStrings = typeof en;
