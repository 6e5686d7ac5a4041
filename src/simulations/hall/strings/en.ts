export const en = {
  title: 'Hall effect',
  subject: 'Lorentz force',
  parameters: {
    current: 'Current',
    fluxDensity: 'Magnetic field',
    carrierDensity: 'Carrier density',
    thickness: 'Thickness',
    carrierType: { label: 'Carriers', holes: 'Holes', electrons: 'Electrons' },
    currentSign: { label: 'Current', '1': 'Right →', '-1': '← Left' },
    fieldSign: { label: 'Field', '1': '⊙ Out', '-1': '⊗ In' },
  },
  canvas: {
    field: { '1': 'out of screen', '-1': 'into screen' },
    scaleNotice: 'Speed not to scale',
    shortScaleNotice: 'Not true speed',
    overheating: { firstLine: 'A real sample', secondLine: 'would overheat' },
  },
  description: {
    slab: 'Current flows {{currentDirection}} through a slab, in a magnetic field that points {{fieldDirection}}. {{carriers}} drift {{driftDirection}} and gather on the {{edge}}. {{polarity}} The voltmeter reads {{hallVoltage}}.',
    direction: { '1': 'to the right', '-1': 'to the left' },
    field: { '1': 'out of the screen', '-1': 'into the screen' },
    edge: { '1': 'upper edge', '-1': 'lower edge' },
    polarity: {
      '1': 'The lower edge is positive and the upper edge is negative.',
      '-1': 'The lower edge is negative and the upper edge is positive.',
    },
    overheating: '{{description}} A real sample would overheat.',
  },
  variables: {
    hallVoltage: { name: 'Hall voltage', meaning: 'Positive when the lower edge is the + side' },
    current: { name: 'Current', meaning: 'Positive to the right' },
    fluxDensity: { name: 'Magnetic field', meaning: 'Positive out of the screen' },
    carrierDensity: { name: 'Carrier density', meaning: 'Moving charges in each cubic meter' },
    carrierCharge: { name: 'Carrier charge', meaning: 'Positive for a hole, negative for an electron' },
    thickness: { name: 'Thickness', meaning: 'Size of the slab along the magnetic field' },
    width: { name: 'Width', meaning: 'Fixed distance between the two edges' },
    driftVelocity: {
      name: 'Drift velocity',
      meaning: 'Mean velocity of the carriers, positive to the right',
    },
    hallField: { name: 'Hall field', meaning: 'Electric field of the edge charges, positive upward' },
    hallCoefficient: { name: 'Hall coefficient', meaning: 'Set by the material; has the sign of q' },
  },
  headings: {
    balance: 'Why the paths straighten',
    voltage: 'How large the voltage is',
    sign: 'Which charges are moving?',
  },
  middleSchool: {
    fieldName: 'Magnetic field',
    principle:
      'A magnet pushes sideways on a wire that carries a current: that is how a motor turns. The push really acts on the tiny moving charges inside, called carriers. It is known as the Lorentz force. In this slab it steers the carriers toward one edge, where they pile up. The pile pushes newcomers back. It grows until the two pushes are equal, and then the carriers go straight. Reverse the field and watch the two arrows on the large carrier.',
    voltage:
      'One edge is now + and the other is −, like the ends of a weak battery, and the meter reads the Hall voltage between them. Double the current or the magnetic field, and the voltage doubles. That is how a sensor measures a magnet’s strength. Fewer carriers or a thinner slab also raise it, because each carrier must then move faster to carry the same current.',
    sign: 'In most metals the carriers are electrons, which are negative. In some materials they are holes: gaps left by missing electrons, which move like positive charges. Both kinds are pushed to the same edge. If that edge turns +, the carriers are holes. If it turns −, they are electrons. The meter tells you about particles far too small to see.',
  },
  highSchool: {
    principle:
      'A charge q that moves at velocity v across a magnetic field B feels the Lorentz force F, at right angles to both. Point the fingers of your right hand along v and curl them toward B: your thumb gives the force on a positive charge, and a negative charge is pushed the opposite way. With the current to the right and B out of the screen, the carriers are pushed down.',
    balance:
      'Carriers collect on one edge and leave the other with the opposite charge. These charges set up an electric field E across the slab, whose force qE opposes the magnetic force. The build-up stops when the two are equal, and later carriers pass straight through.',
    voltage:
      'A uniform field across the width w gives the voltage Ew = vBw. The current through the cross-section wt is I = nqvwt. Eliminate v, and the width cancels: only the thickness along B remains. A semiconductor has far fewer carriers than a metal, so they drift faster and give a much larger voltage.',
    sign: 'Holes moving right and electrons moving left make the same current, so an ammeter cannot tell them apart. Swapping one for the other reverses both q and v, which leaves the force qvB unchanged: both gather on the same edge. Holes make that edge positive and electrons make it negative, so the sign of the Hall voltage reveals the sign of the carriers.',
  },
  university: {
    principle:
      'Take x to the right, y up and z out of the screen, with B along the z axis. In the Drude model, carriers of effective mass m lose their momentum in a mean time τ, and in the steady state this drag balances the Lorentz force. No current can leave through the edges, so the velocity has no y component. Surface charge accumulates until its field cancels v × B exactly. The current density along the slab is J = nqv.',
    voltage:
      'Both m and τ drop out of the transverse equation, so the Hall coefficient measures n and q alone. Integrating the field across the width, with J = I/(wt), gives a voltage that depends on the sheet density nt. The contacts must be directly opposite each other, or they also pick up part of the resistive drop along x. That offset is even in B, so experimenters reverse the field and take half the difference.',
    sign: 'The conductivity nq²τ/m is even in q, and so is blind to its sign. The magnetic force density J × B is fixed by the current, so the field that cancels it, and with it the Hall coefficient, is odd in q. The positive coefficients of p-type silicon and of zinc have no free-electron explanation. They arise from nearly full bands, whose empty states respond to fields as positive carriers.',
  },
  examples: {
    electrons: { title: 'Electrons', description: 'The same edge, with the opposite charge' },
    reversedField: { title: 'Reversed field', description: 'The holes gather on the upper edge' },
    thinFilm: { title: 'Thin, dense film', description: 'Ten times the density in a tenth of the thickness' },
    silver: { title: 'Silver foil', description: 'So many electrons that 5 A gives only 7.9 µV' },
    sensor: { title: 'Magnetic sensor', description: 'Few carriers: 31 mV from only 0.1 A and 0.1 T' },
  },
  questions: {
    middleSchool: {
      prompt:
        'Positive carriers move to the right through a magnetic field that points out of the screen, and they gather on the lower edge. You turn the magnet around, so the field points into the screen. Where do they gather now?',
      answers: {
        upperEdge: 'On the upper edge',
        lowerEdge: 'Still on the lower edge',
        neither: 'On neither edge',
      },
      reason:
        'Reversing the field reverses the sideways push. The upper edge becomes the + side, and the meter’s reading changes from + to −.',
    },
    highSchool: {
      prompt:
        'With the current to the right and B out of the screen, holes gather on the lower edge and the meter reads +3.12 mV. You change the carriers to electrons and keep the same current. Where do they gather, and what does the meter read?',
      answers: {
        upperPositive: 'Upper edge, +3.12 mV',
        upperNegative: 'Upper edge, −3.12 mV',
        lowerNegative: 'Lower edge, −3.12 mV',
      },
      reason:
        'The electrons have the opposite charge and also move the opposite way, so the force still points down. They make the lower edge negative, which reverses the voltage.',
    },
    university: {
      prompt:
        'A slab 0.1 mm thick with n = 10²⁵ m⁻³ gives 3.12 mV. You replace it with a film 0.01 mm thick with n = 10²⁶ m⁻³, at the same current and field. What happens to the Hall voltage?',
      answers: {
        tenth: 'It falls to a tenth',
        unchanged: 'It stays the same',
        tenfold: 'It becomes ten times as large',
      },
      reason:
        'The Hall coefficient falls to a tenth, but the current density is ten times as large. The voltage measures only the sheet density nt, which is 10²¹ m⁻² in both samples.',
    },
  },
  misconception: {
    claim: '“Electrons and holes are pushed to opposite edges.”',
    correction:
      'They would be if they moved the same way. To carry the same current they move in opposite directions, and the two reversals cancel. Switch the carriers and watch the arrow qvB: it stays put, while the + and − edges swap.',
  },
  limitations:
    'The slab has one kind of carrier, all moving at the same speed, with no random thermal motion. Real edges charge in far less than a microsecond, with only a tiny fraction of the carriers. The picture slows this down, and the meter shows the final value at once. Heating is left out: at settings that give more than about 1 V, a real sample would overheat.',
};

export type HallStrings = typeof en;
