export const en = {
  title: 'Ionic conduction',
  subject: 'Ions in a solution',
  parameters: {
    voltage: 'Voltage',
    concentration: 'Concentration',
    mobility: 'Mobility',
    temperature: 'Temperature',
  },
  canvas: {
    anode: 'Anode',
    cathode: 'Cathode',
    cation: 'Cation',
    anion: 'Anion',
    speedFactor: 'Drift sped up {{factor}}×',
  },
  readouts: { electricField: 'Electric field E', mobility: 'Mobility μ(T)' },
  graph: {
    title: 'Conductivity in {{unit}}',
    description:
      'Graph of conductivity against temperature: a rising straight line, five times as high at 373 K as at 273 K.',
  },
  description:
    'A {{voltage}} battery is wired to two electrodes in a {{concentration}} solution at {{temperature}}. Cations drift right, to the negative cathode, and anions drift left, to the positive anode, at {{driftVelocity}}. The conductivity is {{conductivity}}.',
  variables: {
    driftVelocity: { name: 'Drift velocity', meaning: 'How fast an ion advances on average' },
    conductivity: { name: 'Conductivity', meaning: 'How easily the solution carries a current' },
    voltage: { name: 'Voltage', meaning: 'Set by the battery, between the electrodes' },
    gap: { name: 'Gap', meaning: 'Distance between the electrodes' },
    field: { name: 'Electric field', meaning: 'Voltage across each meter of solution' },
    mobility: { name: 'Mobility', meaning: 'Drift velocity in a field of 1 V/m, at the present temperature' },
    ionDensity: { name: 'Ion density', meaning: 'Ions of each kind in a cubic meter' },
    ionCharge: { name: 'Ion charge', meaning: 'Size of the charge on one ion: the elementary charge' },
    concentration: { name: 'Concentration', meaning: 'Moles of salt in a liter of solution' },
    avogadroConstant: { name: 'Avogadro’s constant', meaning: 'Particles in one mole' },
    currentDensity: { name: 'Current density', meaning: 'Current through each square meter' },
    referenceMobility: { name: 'Mobility at 298 K', meaning: 'The value on the slider, for 25 °C' },
    temperature: { name: 'Temperature', meaning: 'Water freezes at 273 K and boils at 373 K' },
    boltzmannConstant: { name: 'Boltzmann’s constant', meaning: 'Converts temperature to thermal energy' },
    diffusionCoefficient: {
      name: 'Diffusion coefficient',
      meaning: 'How fast thermal motion spreads the ions',
    },
  },
  headings: {
    drift: 'How fast the ions travel',
    conductivity: 'How well the solution conducts',
    bothSpecies: 'Both kinds of ion carry current',
    temperature: 'Why warmer conducts better',
    diffusion: 'Temperature and diffusion',
  },
  middleSchool: {
    principle:
      'Pure water hardly conducts, but salt water does. Salt dissolves into charged particles called ions: positive cations and negative anions, in equal numbers. Opposite charges attract, so the cations head for the negative electrode, the cathode, and the anions head for the positive one, the anode. This two-way traffic of charge is the current in the solution.',
    drift:
      'Divide the voltage by the gap to find the electric field, which is how hard the ions are pushed. They bump into water molecules all the way, so they only creep forward, at the drift velocity. Mobility says how easily they slip through. Right now, a real ion would need about {{crossingMinutes}} min to cross the 1 cm gap.',
    conductivity:
      'A solution conducts better when it holds more ions, and when each one moves more easily. Conductivity puts both into one number; the 2 counts the two kinds of ion. Add salt or warm the water, and watch the current in the wires speed up.',
    fieldName: 'Electric field',
  },
  highSchool: {
    principle:
      'The electrodes set up a uniform field E from the anode to the cathode. It pulls each cation along the field with a force qE, and each anion the opposite way. The water’s drag grows with speed until it balances that force, just as air does for a raindrop. So an ion does not keep accelerating: it settles at a drift velocity proportional to E. The constant of proportionality is the mobility μ.',
    bothSpecies:
      'Multiply the concentration by Avogadro’s constant to count the ions of each kind. Their number, times their charge, times their speed, is the current through each square meter. Negative charge moving left is a current to the right, so the anions’ share adds to the cations’. The total is proportional to E. This is Ohm’s law for a solution, and the conductivity σ does not depend on the voltage.',
    temperature:
      'Warm water is less viscous, so the same force moves an ion faster: each kelvin adds about 2% of the mobility at 298 K. A metal does the opposite, because its atoms vibrate more when hot and scatter the electrons more often.',
  },
  university: {
    principle:
      'An ion in water is overdamped: its momentum relaxes in less than a picosecond, so its mean velocity follows the force, with no visible inertia. Treat the ion and its hydration shell as a sphere of radius a in a fluid of viscosity η. Balancing the electric force against Stokes drag gives the mobility. Li⁺ is slower than K⁺ because the smaller ion binds the larger shell.',
    bothSpecies:
      'Each species i adds its charge density times its velocity to J. Both factors change sign with the charge, so every term of σ is positive. Avogadro’s constant converts concentration to number density. The bulk stays neutral, since any excess charge is screened within a Debye length, about 1 nm at 0.1 mol/L. The potential therefore obeys Laplace’s equation, and the field between the electrodes is uniform.',
    diffusion:
      'The mobility rises with temperature mainly because η falls; the model uses a linear fit, with T in kelvins. The collisions that cause the drag also drive Brownian motion, so the Einstein relation ties the diffusion coefficient D to μ through Boltzmann’s constant. Over a time t, displacement by diffusion grows as √t and displacement by drift as t, so random motion dominates over short times and drift over long ones.',
  },
  examples: {
    doubleVoltage: {
      title: 'Twice the voltage',
      description: '10 V: twice the drift, the same conductivity',
    },
    concentrated: { title: 'Ten times the salt', description: '1 mol/L: more ions at the same speed' },
    freezingPoint: { title: 'Ice-cold', description: '273 K: half the drift and half the conductivity' },
    heatedHalfVoltage: { title: 'Hot, half the voltage', description: '348 K and 2.5 V: the same drift' },
    potassiumChloride: {
      title: 'Potassium chloride',
      description: '0.01 mol/L: the 0.141 S/m standard for meters',
    },
  },
  questions: {
    middleSchool: {
      prompt:
        'With 5 V between the electrodes, the ions in salt water drift at 25 µm/s. You turn the voltage up to 10 V. What happens to their speed?',
      answers: { doubles: 'It doubles', unchanged: 'It stays the same', halves: 'It halves' },
      reason:
        'Twice the voltage across the same gap pushes each ion twice as hard, so the drift velocity reads 50 µm/s.',
    },
    highSchool: {
      prompt:
        'At 5 V, the ions of a 0.1 mol/L solution drift at 25 µm/s. You add salt until it is 1 mol/L, and the mobility stays the same. What happens to the drift velocity?',
      answers: {
        tenfold: 'It becomes ten times as large',
        unchanged: 'It stays the same',
        tenth: 'It falls to a tenth',
      },
      reason:
        'Each ion feels the same field and the same drag, so μE is still 25 µm/s. The current grows because there are ten times as many carriers: σ goes from 0.965 S/m to 9.65 S/m.',
    },
    university: {
      prompt:
        'You heat a solution from 298 K to 348 K, which doubles the mobility, and lower the voltage from 5 V to 2.5 V. What happens to the drift velocity and the conductivity?',
      answers: {
        neitherChanges: 'Both stay the same',
        driftDoubles: 'Only the drift velocity doubles',
        conductivityDoubles: 'Only the conductivity doubles',
      },
      reason:
        'In μE the two changes cancel, leaving 25 µm/s. But σ = 2nqμ is a property of the solution and contains no E, so it goes from 0.965 S/m to 1.93 S/m. Half the field now drives the same current.',
    },
  },
  misconception: {
    claim: '“Electrons swim through the solution from one electrode to the other.”',
    correction:
      'Electrons move only in the wires and the electrodes. In the solution, ions carry all of the current. The two meet at the electrode surfaces, where chemical reactions take electrons from the cathode and give electrons to the anode.',
  },
  limitations:
    'Both kinds of ion have one elementary charge and the same mobility, and they do not hinder each other. In a real concentrated solution they do, and it conducts less well. Electrode reactions, and the voltage that they need, are left out: an ion that reaches an electrode is replaced at the other, so the salt never runs out. The number of ions and their motion are not drawn to scale.',
};

export type IonicStrings = typeof en;
