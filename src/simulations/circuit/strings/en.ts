export const en = {
  title: 'Circuit',
  subject: 'Ohm’s law',
  parameters: {
    voltage: 'Voltage',
    resistance: 'Resistance',
    flowConvention: { label: 'Particles show', current: 'Current', electrons: 'Electrons' },
  },
  canvas: { electrons: 'Electrons', highPotential: 'High potential', lowPotential: 'Low potential' },
  graph: {
    title: 'Current in {{unit}} against voltage',
    area: 'Shaded area: power',
    description:
      'Graph of current against voltage: a straight line through the origin, with the power shaded under the operating point.',
  },
  description: {
    circuit: 'A {{voltage}} battery drives {{current}} through a {{resistance}} resistor. {{flow}}',
    current: 'The current leaves the positive terminal and runs clockwise.',
    electrons: 'Electrons leave the negative terminal and run counterclockwise.',
    still: 'Nothing flows.',
  },
  variables: {
    current: { name: 'Current', meaning: 'Charge passing a point each second' },
    voltage: { name: 'Voltage', meaning: 'Energy the battery gives to each coulomb' },
    resistance: { name: 'Resistance', meaning: 'Volts needed for each ampere' },
    conductance: { name: 'Conductance', meaning: 'Slope of the graph of I against V' },
    power: { name: 'Power', meaning: 'Energy turned into heat each second' },
  },
  headings: { power: 'Where the energy goes', electrons: 'What really moves', loop: 'Around the loop' },
  middleSchool: {
    principle:
      'The wire is already full of charge, and the battery pushes all of it around the loop together, like the chain of a bicycle. Voltage is how hard the battery pushes. Resistance is how much the resistor holds the flow back. Divide the voltage by the resistance and you have the current. This is Ohm’s law.',
    power:
      'The resistor warms up as the current squeezes through it. Multiply the voltage by the current to find the power: the energy it gives off each second. Lower the resistance and watch it glow.',
  },
  highSchool: {
    principle:
      'The battery keeps a fixed potential difference between its terminals. The wires have almost no resistance, so the whole drop falls across the resistor: the green wire is at the high potential, the gray one at the low. The current is proportional to that drop, which makes the graph a straight line of slope 1/R.',
    power:
      'Each coulomb loses V joules in the resistor, and I coulombs pass each second. Their product is the power, the shaded rectangle on the graph.',
    electrons:
      'Current is defined in the direction that positive charge would move. In a metal the carriers are electrons, which drift the other way. Dividing by the elementary charge e counts how many pass each second.',
  },
  university: {
    principle:
      'Between collisions, carriers gain momentum from the field; the collisions take it away again. The steady result is a current density J proportional to the local field E, with conductivity σ. Integrating over a uniform resistor of length L and cross-section A gives the conductance G. Ohm’s law describes a material, and is not a fundamental law.',
    loop: 'In the steady state the field is electrostatic, set up by charges on the surfaces of the conductors, so its circulation vanishes. That is Kirchhoff’s loop rule. Inside the battery, chemical forces carry charge against this field. Since ∇·J = 0, the same current crosses every section of the loop.',
    power:
      'The field does work J·E on each unit volume each second. The energy reaches the resistor through the fields around the wires, and the Poynting vector points inward over its surface.',
  },
  examples: {
    doubleResistance: { title: 'Twice the resistance', description: '12 V across 200 Ω: half the current' },
    doubleVoltage: { title: 'Twice the voltage', description: '24 V across 100 Ω: four times the power' },
    doubleBoth: { title: 'Double both', description: '24 V across 200 Ω: the same current, twice the power' },
    flashlight: { title: 'Flashlight', description: 'Two cells and a 3.6 Ω bulb' },
  },
  questions: {
    middleSchool: {
      prompt:
        'A 12 V battery drives 0.12 A through 100 Ω. You double the resistance. What happens to the current?',
      answers: { doubles: 'It doubles', halves: 'It halves', unchanged: 'It stays the same' },
      reason: 'The same push meets twice the resistance: 12 V ÷ 200 Ω = 0.06 A, which is 60 mA.',
    },
    highSchool: {
      prompt: 'A 100 Ω resistor gives off 1.44 W at 12 V. You double the voltage. What happens to the power?',
      answers: {
        unchanged: 'It stays the same',
        doubles: 'It becomes twice as large',
        quadruples: 'It becomes four times as large',
      },
      reason:
        'Doubling V also doubles I, so both sides of the shaded rectangle double: 24 V × 0.24 A = 5.76 W.',
    },
    university: {
      prompt:
        'A 100 Ω resistor gives off 1.44 W at 12 V. You replace it with one twice as long, of the same material and cross-section, and raise the voltage to 24 V. What happens to the power?',
      answers: { doubles: 'It doubles', halves: 'It halves', unchanged: 'It stays the same' },
      reason:
        'E = V/L is unchanged, and so are J and the power density J·E. The volume has doubled, so the power goes from 1.44 W to 2.88 W.',
    },
  },
  misconception: {
    claim: '“The resistor uses up the current.”',
    correction:
      'The particles leave the resistor exactly as fast as they enter it. What the resistor takes from the charges is energy: the potential drops, and the current does not.',
  },
  limitations:
    'The battery, the wires and the ammeter have no resistance, and the resistor’s value does not change as it warms. Real electrons drift far more slowly than the dots, typically less than a millimeter a second.',
};

export type CircuitStrings = typeof en;
