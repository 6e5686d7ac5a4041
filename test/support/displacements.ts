/** Measures the motion of particles between two frames. */

/** Returns the step that an observer sees in a row of evenly spaced particles: the one to the nearest particle. */
export function computeApparentStep(displacement, spacing) {
  return displacement - spacing * Math.round(displacement / spacing);
}

/** The median ignores the particles that wrap around from one end to the other. */
export function computeMedianDisplacement(initialCoordinates, finalCoordinates) {
  const displacements = finalCoordinates
    .map((coordinate, index) => coordinate - initialCoordinates[index])
    .sort((first, second) => first - second);
  return displacements[Math.floor(displacements.length / 2)];
}
