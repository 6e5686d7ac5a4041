export const en = {
  title: 'Induction',
  subject: 'Faraday’s law',
  explanationTitle: 'Faraday’s law',
  parameters: {
    turnCount: 'Turns',
    leadingPole: { label: 'Pole that faces the coil', north: 'N pole first', south: 'S pole first' },
    showsFieldLines: 'Field lines',
  },
  actions: {
    slowPass: 'Slow pass',
    slowPassHint: 'Moves the magnet through the coil at 0.1 m/s',
    fastPass: 'Fast pass',
    fastPassHint: 'Moves the magnet through the coil at 0.2 m/s',
    moveLeft: 'Move the magnet left',
    moveRight: 'Move the magnet right',
  },
  canvas: { hint: 'Drag the magnet', induced: 'Induced', peak: 'Peak', overRange: 'Over 1 V' },
  readouts: { flux: 'Flux', current: 'Current', peakEmf: 'Peak EMF' },
  graph: {
    title: 'Current in {{unit}}, last 5 s',
    description:
      'Graph of the induced current over the last 5 seconds. It is zero while the magnet is still.',
  },
  description: {
    apparatus: 'A coil of {{turnCount}} turns, and a magnet with its {{pole}} on the right. {{magnet}}',
    left: 'The magnet is still, {{distance}} cm left of the coil’s center, and no current flows.',
    right: 'The magnet is still, {{distance}} cm right of the coil’s center, and no current flows.',
    centered: 'The magnet is still, in the center of the coil, and no current flows.',
    withPeak: '{{position}} The last peak was {{peakEmf}}.',
    moving:
      'The magnet is moving {{direction}}. The needle swings {{deflection}}, and the coil’s left end is a {{pole}}.',
    leftward: 'left',
    rightward: 'right',
    north: 'north pole',
    south: 'south pole',
  },
  variables: {
    voltage: { name: 'Voltage', meaning: 'What the meter reads: negative when the needle swings left' },
    turnVoltage: { name: 'Voltage of one turn', meaning: 'Larger when the field changes faster' },
    emf: { name: 'Induced EMF', meaning: 'Positive when the right terminal is at the higher potential' },
    turnCount: { name: 'Turns', meaning: 'How many times the wire is wound around' },
    flux: { name: 'Magnetic flux', meaning: 'Through one turn, positive to the right' },
    fluxRate: { name: 'Rate of change', meaning: 'Change of flux divided by the time it takes' },
    current: { name: 'Induced current', meaning: 'Positive when it runs down the front of the coil' },
    resistance: { name: 'Resistance', meaning: 'Of the coil and the meter together' },
    position: { name: 'Position', meaning: 'From the coil’s center to the magnet’s' },
    velocity: { name: 'Velocity', meaning: 'Of the magnet, positive to the right' },
  },
  heldPeak: {
    heading: 'Your last peak',
    text: 'The meter’s reading was largest with the magnet moving at {{speed}}. These are the numbers at that instant.',
  },
  predictedPeak: {
    heading: 'With the magnet moving',
    text: '“Slow pass” moves the magnet at {{speed}}. Just after it passes the center of the coil, these are the numbers. Try it, then try to beat them by hand.',
  },
  headings: {
    size: 'Making more current',
    direction: 'Which way it flows',
    lenz: 'Lenz’s law',
    energy: 'Where the energy comes from',
    pulse: 'The shape of the pulse',
    charge: 'The area under the graph',
    frames: 'What pushes the charges',
  },
  middleSchool: {
    principle:
      'There is no battery here, yet a current flows when you move the magnet. Whenever the magnetic field inside a coil changes, every turn of wire acts like a tiny battery. The turns are joined end to end, so their voltages add up. Stop the magnet, and the voltage is gone.',
    size: 'Move the magnet faster, and the field changes faster: each turn makes more voltage. Wind more turns, and there are more voltages to add. A stronger magnet would help too. Bicycle generators and power plants make electricity this way.',
    direction:
      'The current turns the coil into an electromagnet that resists whatever you do. Push an N pole in, and the near end becomes an N pole that pushes back. Pull it out, and that end becomes an S pole that holds on. So the current reverses when you reverse the motion, or turn the magnet around.',
  },
  highSchool: {
    principle:
      'Magnetic flux Φ measures how much field passes through one turn: picture the number of field lines that thread it. Faraday’s law says that each turn develops an EMF equal to the rate at which its flux changes. The N turns are in series, so the coil gives N times as much.',
    lenz: 'The minus sign says that the induced current opposes the change in flux. As an N pole approaches from the left, the rightward flux grows, so the coil makes a leftward field. Point your right thumb left: your fingers curl up the front of the coil, as the arrows do. Once the magnet is past the center the flux falls, and the current reverses to keep it up.',
    energy:
      'The induced poles repel the magnet as it arrives and attract it as it leaves, so your hand does work both ways. That work becomes heat in the resistance R. If the current ran the other way, it would speed the magnet up and heat the wire for nothing, which conservation of energy forbids.',
  },
  university: {
    principle:
      'The EMF around a closed loop is minus the rate of change of the flux through any surface that the loop bounds, with the two orientations tied by the right-hand rule. Here the normal points right. The wire bounds the same flux N times, so the flux linkage is NΦ.',
    pulse:
      'The flux is modeled as a bell curve of height Φ₀ that halves at a distance d₀. By the chain rule, the EMF is proportional to the velocity times the slope of that curve. It vanishes at the center, where the flux is greatest, and peaks at the inflection points x = ±d₀/√3, with magnitude 0.65 NΦ₀v/d₀.',
    charge:
      'Integrating I = ε/R removes time from the problem: the charge Q depends only on the flux at the start and at the end. A faster move gives a taller, narrower pulse of the same area, and a whole pass moves no net charge. A search coil measures flux this way.',
    frames:
      'The wire is at rest, so no magnetic force drives its charges along it. The changing field B comes with a circulating electric field E, which exists whether or not a wire is there. In the magnet’s frame, the same current is due to the force qv × B on a moving coil. Einstein opened his 1905 paper on relativity with this pair of descriptions.',
  },
  examples: {
    stopInside: {
      title: 'Stop inside',
      description: 'The magnet goes in and stays: the current stops with it',
    },
    pullAway: { title: 'Pull away', description: 'The N pole leaves, and the coil tries to hold it back' },
    slowInFastOut: {
      title: 'Slow in, fast out',
      description: 'Twice the peak in half the time: equal areas',
    },
    doubleTurns: { title: 'Twice the turns', description: 'A slow pass through 200 turns peaks at 0.433 V' },
    southFirst: {
      title: 'Magnet reversed',
      description: 'The S pole leads, and the graph turns upside down',
    },
  },
  questions: {
    middleSchool: {
      prompt:
        'You push a magnet into a coil, and the meter’s needle swings left. Then you hold the magnet still in the middle of the coil. What does the needle do?',
      answers: {
        staysLeft: 'It stays on the left',
        swingsRight: 'It moves to the right and stays',
        zero: 'It returns to zero',
      },
      reason:
        'The field inside the coil is now as strong as it gets, but it is no longer changing. Only a changing field makes a current.',
    },
    highSchool: {
      prompt:
        'A magnet’s N pole is in the left end of a coil. You pull the magnet away to the left. While it moves, what does the coil’s left end become?',
      answers: { north: 'An N pole', south: 'An S pole', none: 'Neither: no current flows' },
      reason:
        'The rightward flux is falling, so the current makes a rightward field to keep it up. That field enters at the left end, making it an S pole, which attracts the departing N pole.',
    },
    university: {
      prompt:
        'You push a magnet from 10 cm away to the center of a 100-turn coil at 0.1 m/s, then pull it back at 0.2 m/s. Compared with the way in, how much charge flows on the way out?',
      answers: { same: 'The same amount', double: 'Twice as much', half: 'Half as much' },
      reason:
        'Twice the current flows for half the time. Each way, NΔΦ/R = 100 × 0.917 mWb / 10 Ω = 9.17 mC, so the two pulses on the graph have equal areas.',
    },
  },
  misconception: {
    claim: '“The current is largest where the field in the coil is strongest.”',
    correction:
      'What counts is how fast the field changes. Run a slow pass: at the instant the magnet is centered, the field in the coil is at its strongest and the current is zero.',
  },
  limitations:
    'Every turn gets the same field, which depends on distance by a simple formula, and the field lines are only a sketch. The coil’s own field is left out of the calculation, so it neither delays the current nor slows the magnet. The circuit has 10 Ω however many turns you wind.',
};

export type InductionStrings = typeof en;
