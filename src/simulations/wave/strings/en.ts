export const en = {
  title: 'Electromagnetic wave',
  subject: 'Maxwell’s equations',
  parameters: {
    wavelength: 'Wavelength',
    amplitude: 'Amplitude',
    frequency: 'Frequency',
    showsElectricField: 'E field',
    showsMagneticField: 'B field',
    showsPoyntingVector: 'Energy flow',
    isVacuum: 'Vacuum: c fixed',
  },
  units: { speed: 'unit/s', wavenumber: 'rad/unit' },
  coupling: {
    independent: 'λ and f are set separately here. In a vacuum, light has one speed at every frequency.',
    vacuum: 'λ × f stays at 1, so each slider moves the other, and f stops at 0.5 Hz.',
  },
  notices: {
    slowed: 'Shown at {{speed}}× speed',
    meanEnergy: 'Mean energy flow',
    wavefronts: 'Each plane is a crest',
  },
  shortNotices: { slowed: '{{speed}}× speed', meanEnergy: 'Mean flow', wavefronts: 'Crests' },
  description: {
    wave: 'A wave of wavelength {{wavelength}}, amplitude {{amplitude}} and frequency {{frequency}} travels to the right at {{speed}}.',
    electric: 'The electric field swings up and down.',
    magnetic: 'The magnetic field swings toward you and away, in step with the electric field.',
    wavefronts: 'Both fields are hidden, and a moving plane marks each crest.',
    energy: 'Energy flows to the right, most strongly at the crests and troughs.',
    vacuum: 'The speed is fixed, as in a vacuum.',
  },
  variables: {
    speed: { name: 'Wave speed', meaning: 'Distance a crest moves each second' },
    wavelength: { name: 'Wavelength', meaning: 'Distance from one crest to the next' },
    frequency: { name: 'Frequency', meaning: 'Crests passing a point each second' },
    amplitude: { name: 'Amplitude', meaning: 'Strength of the field at a crest' },
    period: { name: 'Period', meaning: 'Time for one full oscillation' },
    intensity: { name: 'Intensity', meaning: 'Mean energy flow; 1 at full amplitude' },
    lightSpeed: { name: 'Speed of light', meaning: 'The same for every wave in a vacuum' },
    wavenumber: { name: 'Wavenumber', meaning: 'Change of phase per unit length' },
    angularFrequency: { name: 'Angular frequency', meaning: 'Change of phase each second' },
  },
  middleSchool: {
    principle:
      'Light, radio and X-rays are all the same kind of wave. What waves is not a material but two fields: an electric field E (red), which pushes on charges, and a magnetic field B (blue), which turns a compass. Watch one dot: it only swings back and forth while the pattern slides past. Each second, f crests go by, each one wavelength λ behind the last. Multiply the two and you have the speed.',
    maxwell: {
      heading: 'Maxwell’s four rules',
      text: '1. Electric charges make an electric field.\n2. A north pole never comes without a south pole.\n3. A changing magnetic field makes an electric field.\n4. A current, or a changing electric field, makes a magnetic field.\n\nThanks to the last two rules, the fields keep each other going, so the wave can cross empty space. That is how sunlight reaches us.',
    },
    light: {
      heading: 'One speed for every color',
      text: 'In empty space all these waves travel at the speed of light c, about 300,000 km each second. So a higher frequency must come with a shorter wavelength. Blue light has shorter waves than red. Switch on “Vacuum: c fixed” and move either slider.',
    },
    energy: {
      heading: 'The wave carries energy',
      text: 'Sunlight warms your skin because the wave brings energy with it. Switch on “Energy flow” to see which way it goes; scientists call this arrow the Poynting vector, S. The yellow band is thick where the flow is strong. Twice the amplitude carries four times the energy.',
    },
  },
  highSchool: {
    principle:
      'An electromagnetic wave is transverse: the electric field E and the magnetic field B are at right angles to each other and to the direction of travel. They are in phase, so they peak together and vanish together. The two dots are one wavelength apart and always move as one. In one period T a crest advances one wavelength: follow the square, which rides on one crest, to see that speed.',
    maxwell: {
      heading: 'Maxwell’s equations in words',
      text: '1. Gauss’s law: electric field lines start and end on charges.\n2. Gauss’s law for magnetism: magnetic field lines have no ends.\n3. Faraday’s law: a changing magnetic field is circled by an electric field.\n4. The Ampère–Maxwell law: a current, or a changing electric field, is circled by a magnetic field.\n\nThe last two allow a wave far from any charge. Its speed depends only on the electric constant ε₀ and the magnetic constant μ₀, and it matched the measured speed of light.',
    },
    light: {
      heading: 'From radio to gamma rays',
      text: 'In a vacuum c is the same for every wave, so the wavelength decides the frequency. Green light has a wavelength of about 550 nm. If one unit on the screen were a meter, your wave would be a radio wave of the frequency below.',
    },
    energy: {
      heading: 'The Poynting vector',
      text: 'The Poynting vector S gives the energy that crosses each square meter each second. Curl the fingers of your right hand from E to B, and your thumb points along it. “Energy flow” shows its size as the thickness of a band. Both fields grow with the amplitude, so the mean flow, the intensity, grows with its square.',
    },
  },
  university: {
    principle:
      'The picture is a monochromatic plane wave, linearly polarized along y and traveling along x. At a time t the fields are uniform over each plane of constant x, and those planes of constant phase advance at the phase velocity ω/k. Faraday’s law puts B along z and in phase with E. B is drawn multiplied by v, so that both curves have the same height.',
    maxwell: {
      heading: 'Maxwell’s equations',
      text: 'The two Gauss laws say that the charge density ρ is the source of E, and that there is no magnetic charge. Faraday’s law and the Ampère–Maxwell law tie the curl of each field to the rate of change of the other; the last term is the displacement current, which Maxwell added to the current density J. Where ρ = 0 both divergences vanish, which makes a plane wave transverse. ε₀ and μ₀ are the permittivity and permeability of the vacuum.',
    },
    light: {
      heading: 'The wave equation',
      text: 'Set ρ and J to zero, take the curl of Faraday’s law, and substitute the Ampère–Maxwell law. The result is a wave equation, which the plane wave satisfies only if ω = ck: the vacuum has no dispersion. In a medium of refractive index n the phase velocity is c/n, and at a boundary f stays the same while λ changes.',
    },
    energy: {
      heading: 'The Poynting vector',
      text: 'Poynting’s theorem identifies S as the flux of field energy, which E and B share equally in this wave. S, drawn as the thickness of the band, varies as the square of the cosine, so it pulses at twice the frequency and never points backward. Its time average ⟨S⟩ is half its peak; the intensity I is that average relative to its value at A = 1. An absorbing surface facing the wave feels a pressure ⟨S⟩/c.',
    },
  },
  examples: {
    doubleFrequency: {
      title: 'Twice the frequency',
      description: '2 Hz in a vacuum: half the wavelength, the same speed',
    },
    halfAmplitude: {
      title: 'Half the amplitude',
      description: 'Amplitude 0.4: a quarter of the energy flow',
    },
    energyFlow: { title: 'Follow the energy', description: 'A slow wave with its Poynting vector' },
    glass: {
      title: 'Inside glass',
      description: 'The same frequency at two thirds of the speed and wavelength',
    },
  },
  questions: {
    middleSchool: {
      prompt:
        'A wave in a vacuum has a wavelength of 1 unit and a frequency of 1 Hz. You raise the frequency to 2 Hz. What happens?',
      answers: {
        speedDoubles: 'It travels twice as fast',
        wavelengthHalves: 'The wavelength halves',
        wavelengthDoubles: 'The wavelength doubles',
      },
      reason:
        'In a vacuum the speed cannot change. Twice as many crests must fit into the same distance, so the wavelength halves: 0.5 × 2 Hz = 1 unit/s.',
    },
    highSchool: {
      prompt:
        'You lower the amplitude of a wave from 0.8 to 0.4, and change nothing else. What happens to its intensity?',
      answers: {
        unchanged: 'It stays the same',
        half: 'It falls to half',
        quarter: 'It falls to a quarter',
      },
      reason:
        'The energy flow is proportional to E times B, and both are halved. The intensity goes from 0.64 to 0.16.',
    },
    university: {
      prompt:
        'At a crest of a plane wave, E is along +y, B is along +z and S is along +x. What is S at a trough, half a wavelength away?',
      answers: {
        forward: 'Along +x, and just as large',
        backward: 'Along −x, and just as large',
        zero: 'Zero',
      },
      reason:
        'E and B reverse together, and (−E) × (−B) = E × B. S vanishes only halfway between a crest and a trough, where both fields are zero.',
    },
  },
  misconception: {
    claim: '“Light moves along a wiggly path.”',
    correction:
      'Nothing travels along the curve. It is a graph: each arrow shows the strength and direction of the field at a point on the straight axis. A taller curve means a stronger field, not a wider beam.',
  },
  limitations:
    'The wave has one frequency and one polarization, and it has no source, never spreads and is never absorbed. Lengths and fields are in relative units, so the vacuum setting shows c as 1 unit/s. E and B are drawn to the same height. With λ and f set separately, each pair stands for a different medium, and the intensity ignores that difference. Visible light oscillates more than 10¹⁴ times a second.',
};

export type WaveStrings = typeof en;
