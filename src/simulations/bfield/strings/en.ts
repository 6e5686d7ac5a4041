import { FIELD_STRINGS_EN } from '../../../drawing/field/strings';

export const en = {
  ...FIELD_STRINGS_EN,
  title: 'Magnetic field',
  subject: 'Bar magnets',
  parameters: {
    showsLines: 'Lines',
    showsStrength: 'Strength',
    showsNeedles: 'Needles',
    showsProbe: 'Compass',
  },
  canvas: { gestures: 'Drag to move a magnet, hold to remove it.\nTap a magnet for its rotation handle.' },
  limitReached: 'Maximum {{maximumCount}} magnets',
  readouts: { fluxDensity: 'Field at compass', fieldAngle: 'Angle', magnetCount: 'Magnets' },
  actions: {
    addMagnet: 'Add a magnet',
    selectNext: 'Select the next magnet',
    remove: 'Remove the magnet',
    reverse: 'Swap the poles',
    rotateCounterclockwise: 'Turn counterclockwise',
    rotateClockwise: 'Turn clockwise',
    moveProbe: {
      left: 'Move the compass left',
      right: 'Move the compass right',
      up: 'Move the compass up',
      down: 'Move the compass down',
    },
  },
  description: {
    empty: 'An empty canvas. Add a magnet to see its magnetic field.',
    magnets_one: '{{count}} magnet. Field lines leave its north pole and enter its south pole.',
    magnets_other: '{{count}} magnets. Field lines leave the north poles and enter the south poles.',
    selected:
      'A magnet is selected, {{position}}, with its north pole {{angle}} counterclockwise from the right.',
    compass: 'The compass, {{position}}, reads {{fluxDensity}}.',
    needle: 'Its needle points {{angle}} counterclockwise from the right.',
  },
  variables: {
    fluxDensity: { name: 'Flux density', meaning: 'At the compass, from all the magnets' },
    distance: { name: 'Distance', meaning: 'From the center of the nearest magnet to the compass' },
    polarAngle: { name: 'Angle from the axis', meaning: '0° beyond the N pole, 90° beside the magnet' },
    moment: { name: 'Magnetic moment', meaning: 'Strength of one magnet, directed from S to N' },
    permeability: { name: 'Permeability', meaning: 'Of free space' },
  },
  headings: {
    distance: 'Weaker with distance',
    earth: 'Compared with the Earth',
    direction: 'Around the magnet',
    superposition: 'Fields add as arrows',
    monopoles: 'No magnetic charge',
    torque: 'Why the needle turns',
  },
  middleSchool: {
    fieldName: 'Field strength',
    principle:
      'A magnet can turn a compass needle without touching it, because it is surrounded by a magnetic field. The direction of the field is the way the needle’s red N end points. Follow the needle step by step and you draw a field line: it leaves the magnet’s N pole and curves around into an S pole. Lines never cross.',
    distance:
      'The field is strongest where the lines crowd together, close to the magnet, and it fades very fast. At twice the distance only an eighth is left. That is why a fridge magnet grips only when it almost touches. The sign ∝ means “is proportional to”.',
    earth:
      'The Earth is a magnet too, with a field of about 50 µT (microteslas). Divide the compass’s reading by that to see how many times as strong the field here is. Where the answer is well below 1, a real compass would ignore your magnets and point north.',
  },
  highSchool: {
    principle:
      'Every magnet has two poles. From a distance their effects almost cancel, so the field falls as 1/r³, faster than the 1/r² of a single charge. Such a source is called a dipole, and a small loop of current makes the same field. On the magnet’s axis, the flux density is:',
    direction:
      'Beside the magnet, at the same distance, the field is half as strong as on the axis and points the opposite way, from the N end back toward the S end. B₁ is the field at the compass from the nearest magnet alone.',
    superposition:
      'The fields of several magnets add as vectors. Between unlike poles they reinforce, and the lines run straight across: the magnets attract. Between like poles they cancel at a neutral point, and the lines bend away: the magnets repel.',
  },
  university: {
    principle:
      'The multipole expansion of a localized current has no monopole term, so far from any magnet the dipole term dominates. Here each magnet is a point dipole m, and r runs from it to the field point. A lone dipole’s lines are the curves r ∝ sin²θ. B₁ is the magnitude at the compass from the nearest dipole alone.',
    monopoles:
      'B has no divergence, so the net flux through every closed surface is zero, even one that encloses only a pole. The lines that enter at S continue through the magnet to N. Outside the magnets the curl vanishes too, which is why the pattern is the same as the far field of an electric dipole.',
    torque:
      'A needle is itself a dipole m. The torque τ turns it toward B, where its energy U is least, and friction damps the swing. A uniform field exerts no net force. Attraction and repulsion come from the gradient of m·B, so the force between two distant magnets falls as 1/r⁴.',
  },
  examples: {
    attracting: { title: 'Attracting', description: 'N faces S, and the lines run across' },
    repelling: { title: 'Repelling', description: 'N faces N, with a neutral point between' },
    sideBySide: { title: 'Side by side', description: 'Two magnets pointing opposite ways' },
    singleMagnet: { title: 'One magnet', description: 'The compass 0.1 m to its side' },
    doubleDistance: { title: 'Twice as far', description: 'The compass 0.2 m along the axis' },
    rightAngle: { title: 'Needle at 90°', description: 'Where the field is perpendicular to the magnet' },
    halbachArray: { title: 'Halbach array', description: 'Five magnets, strong on one side only' },
  },
  questions: {
    middleSchool: {
      prompt:
        'A bar magnet lies with its N pole to the right. You put a compass above the middle of it. Which way does the needle’s N end point?',
      answers: { right: 'To the right', down: 'Toward the magnet', left: 'To the left' },
      reason:
        'The lines leave the N pole on the right and loop back to the S pole on the left, so beside the magnet they run to the left.',
    },
    highSchool: {
      prompt: 'On a magnet’s axis, 0.1 m from its center, the field is 200 µT. What is it at 0.2 m?',
      answers: { quarter: '50 µT', eighth: '25 µT', half: '100 µT' },
      reason: 'A dipole’s field falls as 1/r³. Twice the distance divides it by 2³ = 8, which leaves 25 µT.',
    },
    university: {
      prompt:
        'You carry a compass around a dipole, starting on its axis. At what angle θ from the axis is the needle first perpendicular to the dipole?',
      answers: { magicAngle: 'About 55°', diagonal: 'About 45°', equator: 'About 90°' },
      reason:
        'The component of B along m is proportional to 3 cos²θ − 1, which vanishes at θ = 54.7°. By θ = 90° the needle has already turned through 180°.',
    },
  },
  misconception: {
    claim: '“Cut a magnet in half and you get a separate N pole and S pole.”',
    correction:
      'Each half is a complete magnet with both poles. Field lines do not start at N or stop at S: they continue through the inside of the magnet and close on themselves. Nothing flows along them, and the dots only show the direction.',
  },
  limitations:
    'Each magnet is a point dipole of 1 A·m² at the center of the drawn bar, on a canvas 0.3 m wide. That is accurate far from a real magnet and only a sketch close to it. The magnets are held still and do not magnetize each other, and the Earth’s field is left out.',
};

export type MagneticStrings = typeof en;
