export const en = {
  title: 'Capacitor',
  subject: 'RC time constant',
  explanationTitle: 'The RC circuit',
  parameters: {
    resistance: 'Resistance',
    capacitance: 'Capacitance',
    sourceVoltage: 'Battery',
    chargingMode: { label: 'Switch', charge: 'Charge', discharge: 'Discharge' },
  },
  canvas: {
    tapHint: { charge: 'Tap to discharge', discharge: 'Tap to charge' },
    slowMotion: 'Shown {{factor}}× slower',
    shortSlowMotion: '{{factor}}× slow',
    signKey: 'Each + is {{charge}}',
  },
  toggleAction: { charge: 'Switch to discharging', discharge: 'Switch to charging' },
  flowStates: {
    charging: 'Charging',
    backflow: 'Backflow',
    full: 'Charged',
    discharging: 'Discharging',
    empty: 'Empty',
  },
  graph: {
    title: 'Q ({{chargeUnit}}), I ({{currentUnit}}), V ({{voltageUnit}})',
    description:
      'Graphs of charge, current and capacitor voltage against the time since the switch moved, with one time constant marked.',
    cursor: 'Read the graphs in steps of one time constant',
    cursorOff: 'Off',
    cursorValue: 'At {{time}}: charge {{charge}}, current {{current}}, voltage {{voltage}}',
  },
  readouts: {
    charge: 'Charge Q',
    current: 'Current I',
    voltage: 'Voltage V',
    timeConstant: 'Time constant τ',
    time: 'Time t',
    resistorVoltage: 'Resistor voltage',
    energy: 'Stored energy',
  },
  description: {
    circuit:
      'A {{sourceVoltage}} battery, a switch, a {{resistance}} resistor and a {{capacitance}} capacitor. The time constant is {{timeConstant}}. {{flow}}',
    charging: 'Charging: current flows from the battery to the upper plate, which is positive.',
    backflow: 'The capacitor’s voltage is above the battery’s, so current flows back into the battery.',
    full: 'Charged: the capacitor’s voltage equals the battery’s, and the current has stopped.',
    discharging: 'Discharging: current flows from the upper plate to the lower one, bypassing the battery.',
    empty: 'The battery is disconnected, and the capacitor is empty.',
  },
  variables: {
    timeConstant: { name: 'Time constant', meaning: 'Time for 63% of the remaining change' },
    resistance: { name: 'Resistance', meaning: 'How much the resistor holds the current back' },
    capacitance: { name: 'Capacitance', meaning: 'Charge stored for each volt' },
    sourceVoltage: { name: 'Battery voltage', meaning: 'The voltage at which charging stops' },
    charge: { name: 'Charge', meaning: 'On the upper plate; the lower plate holds its opposite' },
    current: { name: 'Current', meaning: 'Positive when it flows toward the upper plate' },
    voltage: { name: 'Capacitor voltage', meaning: 'Between the two plates' },
    resistorVoltage: { name: 'Resistor voltage', meaning: 'The push that is left to drive the current' },
    time: { name: 'Time', meaning: 'Since the switch last moved' },
    energy: { name: 'Stored energy', meaning: 'Held in the field between the plates' },
    startCharge: { name: 'Initial charge', meaning: 'When the switch or a slider last moved' },
    finalCharge: { name: 'Final charge', meaning: 'CV₀ when charging, 0 when discharging' },
    segmentTime: { name: 'Time since the change', meaning: 'Since the switch or a slider last moved' },
  },
  headings: {
    slowing: 'Fast at first, then slow',
    timeConstant: 'The time constant τ',
    charging: 'Charging from empty',
    discharging: 'Discharging',
    energy: 'Where the energy goes',
    gap: 'Across the gap',
  },
  middleSchool: {
    principle:
      'A capacitor is two metal plates that do not touch. The battery moves charge from one plate to the other by way of the wires, so one becomes + and the other −. The more charge they hold, the higher the voltage between them. Capacitance tells you how much charge each volt stores: one microfarad (µF) stores one microcoulomb (µC) for each volt.',
    slowing:
      'Think of pumping up a tire: the first strokes are easy, then the air inside pushes back. The charge on the plates pushes back against the battery in the same way. Only the push that is left over drives current through the resistor, so the current fades, and it stops when the capacitor’s voltage matches the battery’s.',
    timeConstant:
      'One number tells you how quickly this happens: the time constant, written τ and pronounced “tau”. After τ, an empty capacitor is 63% full. After five times τ it is more than 99% full. A larger resistor lets charge in more slowly, and a larger capacitor has more to fill, so either one makes τ longer.',
    discharging:
      'Tap the circuit to move the switch. The battery is now cut off, and the capacitor drives the current itself, in the opposite direction. The graph shows that as a negative current. After τ, 37% of the charge is left.',
  },
  highSchool: {
    principle:
      'The plates hold charges +Q and −Q, in proportion to the voltage V between them. The resistor gets whatever voltage is left around the loop: V₀ − V with the battery connected, and −V without it. So the current that changes Q shrinks as Q nears its final value.',
    timeConstant:
      'At its starting current V₀/R, the battery would deliver the full charge CV₀ in a time RC, whatever V₀ is. That time is the time constant τ. The current does not keep up that pace, so each τ delivers only 63% of the charge that is still missing: 63%, 86%, 95%, 98%, 99%. Drag across the graphs to read the values at each multiple of τ.',
    charging:
      'The missing charge shrinks by the same factor in equal times, which makes the curve an exponential. The factor for each τ is 1/e ≈ 0.368, where e is about 2.718. The shaded area under the current graph is the charge delivered so far.',
    discharging:
      'Starting from full, charge and voltage decay with the same τ, because the current passes through the same resistor. It now leaves the upper plate, so it is negative.',
    energy:
      'Each extra bit of charge is pushed against a voltage that has grown from 0 to V, so the average is V/2 and the stored energy is QV/2. On discharging, all of it becomes heat in the resistor.',
  },
  university: {
    principle:
      'Kirchhoff’s loop rule with I = dQ/dt gives a linear first-order equation. Its right side is V₀ with the battery in the loop, and 0 without it. The resistor keeps the current finite, so Q is continuous through every change, though the current can jump. If C changes, V jumps too.',
    timeConstant:
      'The deviation of Q from its final value shrinks at a rate equal to itself divided by RC. It decays exponentially from either side, and τ = RC is the only time scale: the tangent at any point reaches the final value exactly τ later, and the half-life is τ ln 2. When Q₀ exceeds CV₀, the current is negative even with the battery connected.',
    energy:
      'To charge the capacitor from empty, the battery does work CV₀². Half is stored in the field and half is dissipated, whatever the value of R: a smaller resistor takes a higher power for a proportionally shorter time.',
    gap: 'No charge crosses the gap. Between plates of area A, in a medium of permittivity ε, Gauss’s law gives E = Q/(εA). The changing field therefore carries a displacement current equal to the current in the wires. This is the term that Maxwell added to Ampère’s law.',
  },
  examples: {
    doubleResistance: {
      title: 'Twice the resistance',
      description: '20 kΩ: the same charge, in twice the time',
    },
    discharge: { title: 'Discharge from 10 V', description: 'Each second leaves 37% of the voltage' },
    doubleCapacitance: {
      title: 'Double C while full',
      description: 'The charge stays, and the voltage drops to half',
    },
    weakerBattery: {
      title: 'A weaker battery',
      description: 'Charged to 10 V, then joined to 4 V: the current flows back',
    },
    shortPulse: { title: 'A 10 ms pulse', description: '8 µF through 1.25 kΩ, in slow motion' },
  },
  questions: {
    middleSchool: {
      prompt:
        'A 5 V battery charges a 100 µF capacitor through 10 kΩ, and it ends up holding 500 µC. You empty it and start again with twice the resistance. How much charge does it hold in the end?',
      answers: { half: 'Half as much', same: 'The same', double: 'Twice as much' },
      reason:
        'Charging stops only when the capacitor reaches 5 V, so it still ends with 500 µC. The resistor sets how long that takes: τ goes from 1 s to 2 s.',
    },
    highSchool: {
      prompt:
        'A 100 µF capacitor at 10 V discharges through 10 kΩ. After 1 s it is down to 3.68 V. What is its voltage after 2 s?',
      answers: { zero: '0 V', halved: '1.84 V', sameFraction: '1.35 V' },
      reason:
        'Each time constant leaves the same fraction, 36.8%, rather than removing the same amount: 0.368 × 3.68 V = 1.35 V.',
    },
    university: {
      prompt:
        'A 100 µF capacitor is fully charged by a 10 V battery through 10 kΩ, and stays connected. Its capacitance doubles in an instant. What happens to the stored energy at that instant?',
      answers: { halves: 'It halves', unchanged: 'It stays the same', doubles: 'It doubles' },
      reason:
        'Charge needs time to pass the resistor, so Q is still 1 mC and U = Q²/(2C) falls from 5 mJ to 2.5 mJ. The field did work on whatever changed the capacitor. V drops to 5 V, then recovers with τ = 2 s.',
    },
  },
  misconception: {
    claim: '“The current flows through the capacitor, from one plate to the other.”',
    correction:
      'No charge crosses the gap. As much charge leaves one plate as arrives on the other, so both wires carry the same current, and the capacitor as a whole stays neutral.',
  },
  limitations:
    'The battery, the wires and the switch have no resistance or inductance. The capacitor does not leak, and never breaks down, even when a smaller C raises its voltage far above the battery’s. The plates are not to scale. The dots show conventional current; the electrons move the other way.',
};

export type CapacitorStrings = typeof en;
