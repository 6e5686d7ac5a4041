export const en = {
  title: 'Generator',
  subject: 'Alternating current',
  parameters: {
    fluxDensity: 'Magnetic field',
    turnCount: 'Turns',
    angularFrequency: 'Angular frequency',
    loadResistance: 'Load resistance',
    showsFlux: 'Flux',
  },
  canvas: {
    slipRings: 'Slip rings',
    brush: 'Brush',
    slowMotion: { long: 'Slow motion', short: 'Slowed' },
    meanBrightness: { long: 'Mean brightness', short: 'Mean' },
  },
  graph: {
    emf: {
      title: 'EMF in {{unit}}, peak {{peakEmf}}',
      description: 'Graph of EMF against time: a sine wave with a peak of {{peakEmf}}.',
    },
    emfAndFlux: {
      title: 'EMF in {{unit}}, peak {{peakEmf}}\nDashed: flux, axis ±{{fluxLimit}}',
      description:
        'Graph of EMF and flux against time. The EMF peaks at {{peakEmf}} whenever the flux passes through zero.',
    },
  },
  description:
    'A {{turnCount}}-turn coil spins at {{angularFrequency}} between a north pole on the left and a south pole on the right, in a field of {{fluxDensity}}. Its EMF alternates at {{frequency}} with a peak of {{peakEmf}}, and gives the lamp {{meanPower}} on average.',
  variables: {
    peakEmf: { name: 'Peak EMF', meaning: 'Highest voltage that the coil produces' },
    turnCount: { name: 'Turns', meaning: 'How many times the wire goes around' },
    fluxDensity: { name: 'Magnetic field', meaning: 'Strength of the field between the poles' },
    area: { name: 'Area', meaning: 'The coil is a square, 10 cm on each side' },
    angularFrequency: {
      name: 'Angular frequency',
      meaning: 'How fast the coil spins; one revolution is 2π rad',
    },
    frequency: { name: 'Frequency', meaning: 'Revolutions each second' },
    angle: { name: 'Angle', meaning: 'Angle from the field to the coil’s normal' },
    flux: { name: 'Flux', meaning: 'Field passing through one turn at this instant' },
    emf: { name: 'EMF now', meaning: 'Voltage between the brushes at this instant' },
    loadResistance: { name: 'Load resistance', meaning: 'Resistance of the lamp' },
    power: { name: 'Power now', meaning: 'Rate at which the lamp takes energy at this instant' },
    meanPower: { name: 'Mean power', meaning: 'Power averaged over a revolution' },
    rmsEmf: {
      name: 'Effective (RMS) voltage',
      meaning: 'Steady voltage that would give the same mean power',
    },
    meanTorque: { name: 'Mean torque', meaning: 'Torque on the axle, averaged over a revolution' },
  },
  headings: {
    moreVoltage: 'Making more voltage',
    alternation: 'Back and forth',
    energy: 'Where the energy comes from',
    direction: 'Which way the current flows',
    power: 'Power in the lamp',
    motionalEmf: 'What pushes the charges',
  },
  middleSchool: {
    fieldName: 'Magnetic field',
    principle:
      'Push a magnet into a coil and a current flows, but only while the magnet moves. A generator keeps the movement going by spinning the coil between two poles. Watch the dots where field lines pass through the coil: they come and go as it spins. That change makes a voltage, called the EMF, and the voltage lights the lamp.',
    moreVoltage:
      'Wind more turns, use a stronger magnet, give the coil more area, or spin it faster. Double any one of the four and the highest voltage doubles too.',
    alternation:
      'Each side of the coil sweeps across the field one way, then comes back the other way, so the current reverses every half revolution. This is alternating current, the kind in a wall outlet. Its frequency f is the number of round trips each second. Each end of the coil is joined to its own ring, and brushes slide on the rings so that the wires never twist.',
    energy:
      'The magnet is not used up. The lamp’s energy comes from whatever turns the axle: falling water, wind, steam, or your legs on a bicycle. The brighter the lamp, the harder the axle is to turn.',
  },
  highSchool: {
    principle:
      'The flux through the coil is greatest when its face is perpendicular to the field, and follows a cosine as it turns. By Faraday’s law the EMF is N times the rate at which the flux falls. Switch on “Flux” above the graph: where the dashed curve is flat the EMF is zero, and where it is steepest the EMF peaks.',
    direction:
      'The two upright sides, each of length l, move at speed v and carry their charges across the field. The side near the S pole is moving away from you, so Fleming’s right-hand rule sends its current down; near the N pole the current goes up. Both sides drive the same way around the loop, and their EMFs add. The sides trade places every half revolution, so the current in the lamp reverses.',
    power:
      'The lamp heats whichever way the current flows, so the power peaks twice in each revolution. The square of a sine averages one half, which makes the mean power half the peak power. Household voltage is quoted as the effective, or RMS, value: 120 V peaks at 170 V.',
  },
  university: {
    principle:
      'The coil’s normal makes an angle ωt with a uniform field, and its N turns are in series, so the flux linkage is NΦ. Differentiating brings out a factor ω and delays the EMF by a quarter cycle. The positive sense of the loop follows from the normal by the right-hand rule; a positive EMF drives current out through the upper brush.',
    motionalEmf:
      'In the laboratory frame B is static, so there is no induced electric field. The force per unit charge is v × B, where v is the velocity of the wire element dl. It lies along the two upright sides and is perpendicular to the top and bottom, and its integral around the loop equals −dΦ/dt for each turn.',
    energy:
      'The current I = ε/R gives the coil a magnetic moment NIA, and the field’s torque on that moment always opposes the rotation, as Lenz’s law requires. Holding ω constant takes an equal driving torque τ, whose power matches the load’s at every instant. The magnetic force does no net work: it only passes the energy from the axle to the charges.',
  },
  examples: {
    slowTurn: { title: 'Flux and EMF', description: 'A slow spin, with both curves on the graph' },
    halfSpeed: { title: 'Half as fast', description: '3 rad/s: half the peak, half as often' },
    strongAndSlow: {
      title: 'Strong and slow',
      description: '1 T at 3 rad/s: the same power for twice the torque',
    },
    twentyFourVolts: { title: '24 V generator', description: '120 turns at 400 revolutions a minute' },
  },
  questions: {
    middleSchool: {
      prompt:
        'A coil spins about once a second, and its voltage peaks at 3 V. You spin it half as fast. What happens to the peaks on the graph?',
      answers: {
        lower: 'They get lower, and come just as often',
        lessFrequent: 'They stay as high, and come less often',
        both: 'They get lower, and come less often',
      },
      reason:
        'Each revolution takes twice as long, so the peaks come half as often. The field through the coil also changes half as quickly, so they drop to 1.5 V.',
    },
    highSchool: {
      prompt:
        'A generator’s EMF peaks at 1.5 V. What is the EMF at the instant when the flux through the coil is greatest?',
      answers: { greatest: '1.5 V', zero: '0 V', half: '0.75 V' },
      reason:
        'At its maximum the flux is momentarily not changing. The sides of the coil are sliding along the field lines and cut none of them.',
    },
    university: {
      prompt:
        'A 100-turn coil of area 0.01 m² spins at 6 rad/s in 0.5 T and feeds 100 Ω. You double the field and halve the angular frequency. What happens to the mean torque needed to turn it?',
      answers: { doubles: 'It doubles', unchanged: 'It stays the same', halves: 'It halves' },
      reason:
        'Bω is unchanged, so the peak stays at 3 V and the mean power at 45 mW. The same power at half the speed takes twice the torque: 15 mN·m instead of 7.5 mN·m.',
    },
  },
  misconception: {
    claim: '“The voltage is greatest when the most field lines pass through the coil.”',
    correction:
      'At that instant the voltage is zero. What counts is how quickly the number of lines changes, and it changes fastest when the coil lies along the field and none pass through it. Pause and step to check.',
  },
  limitations:
    'The field is uniform and the speed stays constant under any load. The coil has no resistance or self-inductance, and the brushes have no friction. The lamp is a fixed resistance that responds instantly and never burns out. One drawn wire stands for many turns, and above 2 Hz the rotation is shown slowed; the numbers are always the true ones.',
};

export type GeneratorStrings = typeof en;
