export const en = {
  title: 'Transformer',
  subject: 'Mutual induction',
  parameters: {
    primaryVoltage: 'Primary voltage (RMS)',
    primaryTurnCount: 'Primary turns',
    secondaryTurnCount: 'Secondary turns',
    frequency: 'Frequency',
    loadResistance: 'Load resistance',
  },
  kinds: { stepUp: 'Step-up', stepDown: 'Step-down', oneToOne: '1:1' },
  turns: '{{turnCount}} turns',
  canvas: {
    slowdown: 'Shown at 1/{{factor}} speed',
    rms: 'RMS',
    primary: { voltage: 'V₁ (RMS)', current: 'I₁ (RMS)', turns: 'Primary: {{turns}}' },
    secondary: { voltage: 'V₂ (RMS)', current: 'I₂ (RMS)', turns: 'Secondary: {{turns}}' },
  },
  readouts: {
    secondaryVoltage: 'Secondary V₂ (RMS)',
    power: 'Power P₁ = P₂',
    primaryPower: 'Power in P₁',
    secondaryPower: 'Power out P₂',
    primaryCurrent: 'Primary I₁ (RMS)',
    secondaryCurrent: 'Secondary I₂ (RMS)',
    currentRatio: 'Current ratio I₁/I₂',
    inverseCurrentRatio: 'Current ratio I₂/I₁',
    transformerKind: 'Transformer type',
    peakFlux: 'Peak flux Φ₀',
  },
  graph: {
    primary: 'v₁, peak {{peak}}',
    secondary: 'v₂, peak {{peak}}',
    voltageOnly: {
      title: 'Voltage in {{voltageUnit}} against time',
      description: 'Graph of the primary and secondary voltages against time: two sine waves in phase.',
    },
    withFlux: {
      title: 'Voltage in {{voltageUnit}} (top) and core flux in {{fluxUnit}}',
      description:
        'Graph against time. The primary and secondary voltages are sine waves in phase, and the core flux is a quarter cycle behind them.',
    },
  },
  description:
    '{{kind}} transformer. A source of {{primaryVoltage}} RMS at {{frequency}} drives {{primaryCurrent}} through a primary coil of {{primaryTurnCount}} turns. The flux alternates around the iron core and induces {{secondaryVoltage}} in a secondary coil of {{secondaryTurnCount}} turns, which lights a lamp with {{secondaryCurrent}} and {{secondaryPower}}.',
  variables: {
    primaryVoltage: { name: 'Primary voltage', meaning: 'Supplied by the source (RMS)' },
    secondaryVoltage: { name: 'Secondary voltage', meaning: 'Induced across the lamp (RMS)' },
    primaryTurnCount: { name: 'Primary turns', meaning: 'Loops of wire on the source’s side' },
    secondaryTurnCount: { name: 'Secondary turns', meaning: 'Loops of wire on the lamp’s side' },
    primaryCurrent: { name: 'Primary current', meaning: 'Drawn from the source (RMS)' },
    secondaryCurrent: { name: 'Secondary current', meaning: 'Through the lamp (RMS)' },
    primaryPower: { name: 'Power in', meaning: 'Energy the source gives each second' },
    secondaryPower: { name: 'Power out', meaning: 'Energy the lamp takes each second' },
    loadResistance: { name: 'Load resistance', meaning: 'Resistance of the lamp' },
    frequency: { name: 'Frequency', meaning: 'Cycles of the source each second' },
    peakFlux: { name: 'Peak flux', meaning: 'Largest amount of field in the core' },
  },
  headings: {
    turns: 'Count the turns',
    energy: 'No energy for free',
    picture: 'Reading the picture',
    power: 'Conservation of power',
    lenz: 'How the source feels the load',
    rms: 'RMS and peak values',
    flux: 'The voltage sets the flux',
    ampereTurns: 'The ampere-turns balance',
  },
  middleSchool: {
    principle:
      'No wire joins the two coils, and yet the lamp lights. The source pushes current back and forth through the primary coil, turning the iron core into a magnet whose poles keep swapping. For the secondary coil, that is just like a magnet moving in and out, so a voltage is induced in it. A battery would not work: a steady field induces nothing.',
    turns:
      'The same changing field passes through every turn, so every turn gets the same small voltage, and they add up like batteries in a row. Give the secondary more turns than the primary and the voltage steps up. Give it fewer and the voltage steps down.',
    energy:
      'A transformer passes energy along and adds none. Power is voltage times current, and it is the same on both sides. So the side with the higher voltage always has the smaller current.',
    picture:
      'The dots show the current, and the lines in the core show the magnetic field. The arrows B₁ and B₂ are the fields that the two currents make. They always cancel. The field left in the core comes from a tiny extra current, too small to draw. Since the voltage and current never hold still, the numbers are RMS values: the steady values that would light the lamp just as brightly.',
  },
  highSchool: {
    principle:
      'The iron core guides the same magnetic flux Φ through every turn of both coils. When it changes by ΔΦ in a time Δt, Faraday’s law gives each coil an induced EMF ε in proportion to its turns. In the primary, ε₁ balances the source. In the secondary, ε₂ drives the lamp. Divide one by the other and the flux drops out.',
    power:
      'An ideal transformer neither stores nor wastes energy, so the power in equals the power out. If the secondary has twice the primary’s voltage, it carries half the primary’s current. This is why power lines run at high voltage: the same power needs less current, and the wires heat far less.',
    lenz: 'By Lenz’s law, the field B₂ of the secondary current opposes the field B₁ of the primary current: the two arrows run opposite ways around the core. The source then supplies just enough current to cancel B₂ and keep the flux as it was. (The flux itself needs only a tiny extra current, which is not drawn.) Lower the load resistance: both currents grow, and Φ₀ stays the same.',
    rms: 'The readouts are RMS values, the steady voltage and current that would deliver the same mean power. The graph shows the instantaneous voltages v₁ and v₂, whose peaks are √2 times as large. Notice that they peak as the flux passes through zero, where it changes fastest.',
  },
  university: {
    principle:
      'With perfect coupling, one flux Φ links every turn, and a winding of N turns has the induced EMF −N dΦ/dt. The windings have no resistance, so each terminal voltage is equal and opposite to that EMF. Here v is the potential of the upper terminal relative to the lower, and Φ is positive clockwise. The ratio holds at every instant, and therefore for the RMS values.',
    flux: 'The source imposes v₁, so the flux is its integral, whatever the load. For a sinusoid with ω = 2πf, it lags by a quarter cycle, and its amplitude is proportional to V₁/(fN₁). Iron saturates near 1.5 to 2 T, so a lower frequency needs a thicker core or more turns, and direct current cannot be transformed at all.',
    ampereTurns:
      'Apply Ampère’s law around a core of path length l, cross-section A and permeability μ, with i₁ entering its upper terminal and i₂ leaving. As μ → ∞, the magnetizing current that sustains Φ vanishes, and the load currents’ fields B₁ and B₂ cancel exactly. That is why the flux can peak while both drawn currents are zero.',
    power:
      'Multiplying the two ratios gives v₁i₁ = v₂i₂ at every instant: as μ → ∞, the core stores no field energy. To the source, transformer and load look like a single resistance, scaled by the square of the turns ratio. This is the basis of impedance matching.',
  },
  examples: {
    stepUp: { title: 'Step up', description: '100 turns to 200: twice the voltage' },
    equalTurns: { title: 'Equal turns', description: 'The same voltage, with no wire between' },
    doubleFrequency: { title: 'Twice the frequency', description: '100 Hz: half the flux, the same output' },
    adapter: { title: '9 V adapter', description: '120 V down to 9 V, with 400 and 30 turns' },
  },
  questions: {
    middleSchool: {
      prompt:
        'You connect a 100 V alternating source to a primary coil of 100 turns. The secondary coil has 200 turns. What voltage does the lamp get?',
      answers: { halved: '50 V', unchanged: '100 V', doubled: '200 V' },
      reason: '100 V across 100 turns is 1 V for each turn. The secondary has 200 turns, so it gives 200 V.',
    },
    highSchool: {
      prompt:
        'A transformer with 100 primary and 50 secondary turns draws 0.25 A from a 100 V source to run a 100 Ω lamp. You double the secondary turns. What happens to the primary current?',
      answers: { halved: 'It halves', quadrupled: 'It quadruples', doubled: 'It doubles' },
      reason:
        'V₂ doubles, and so does I₂, so the lamp takes 100 W instead of 25 W. The source is still at 100 V and must supply all of it: I₁ = 1 A.',
    },
    university: {
      prompt:
        'An ideal transformer with 100 primary and 50 secondary turns runs on 100 V at 50 Hz. You raise the frequency to 100 Hz at the same voltage. What changes?',
      answers: {
        fluxHalved: 'The peak flux halves, and V₂ stays the same',
        voltageDoubled: 'V₂ doubles, and the peak flux stays the same',
        unchanged: 'Neither V₂ nor the peak flux changes',
      },
      reason:
        'The source fixes the amplitude of dΦ/dt, which is ωΦ₀. Doubling ω halves Φ₀, from 4.5 mWb to 2.25 mWb. The secondary sees only dΦ/dt, so V₂ stays at 50 V.',
    },
  },
  misconception: {
    claim: '“A step-up transformer gives out more power than it takes in.”',
    correction:
      'The voltage comes out higher than it went in, and the current lower by the same factor. When extra turns make the lamp brighter, the extra power comes from the source: watch P₁ rise together with P₂.',
  },
  limitations:
    'The transformer is ideal: the wire has no resistance, no flux leaks out, and the core needs no magnetizing current, never saturates and never warms. Real cores are stacked from thin insulated sheets, as drawn, to limit eddy currents. The lamp has a fixed resistance and never burns out. One drawn loop stands for 10 turns up to 200 turns, and for more beyond that.',
};

export type TransformerStrings = typeof en;
