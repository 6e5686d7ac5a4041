import { type ReactElement, useState } from 'react';
import { Path } from 'react-native-svg';
import { useTheme } from '../theme/theme';
import type { ColorName } from '../types/palette';
import { computeStreakLength, PARTICLE_SPACING, ParticleFlow } from './particleFlow';
import { createDotPath, formatPoint } from './paths';
import { getRoutePoint, type WireRoute } from './wireRoute';

interface WireParticlesProps {
  readonly routes: readonly WireRoute[];
  /** Signed distance that the charge has moved along the routes, in canvas units. */
  readonly travel: number;
  /** Signed rate of `travel` per real second. It sets the length and side of the streaks. */
  readonly speed: number;
  readonly color?: ColorName;
}

/** Evenly spaced current particles, as at most three nodes for any number of routes. */
export function WireParticles({
  routes,
  travel,
  speed,
  color = 'current',
}: WireParticlesProps): ReactElement {
  const { palette, isDark } = useTheme();
  const [flow] = useState(() => new ParticleFlow(travel));
  const offset = flow.advanceTo(travel);
  const tailOffset = -Math.sign(speed) * computeStreakLength(speed);

  let dots = '';
  let streaks = '';
  for (const route of routes) {
    for (let distance = offset; distance < route.length; distance += PARTICLE_SPACING) {
      const head = getRoutePoint(route, distance);
      dots += createDotPath(head);
      if (tailOffset !== 0) {
        const middle = formatPoint(getRoutePoint(route, distance + tailOffset / 2));
        const tail = formatPoint(getRoutePoint(route, distance + tailOffset));
        streaks += `M${formatPoint(head)}L${middle}L${tail}`;
      }
    }
  }

  // Dots have no area to fill. On iOS, `fill="none"` would add an outline and a clip to every frame.
  const strokeProps = { stroke: palette[color], strokeLinecap: 'round' } as const;
  return (
    <>
      <Path d={dots} {...strokeProps} strokeWidth={13} strokeOpacity={isDark ? 0.2 : 0.16} />
      {streaks !== '' && (
        <Path d={streaks} {...strokeProps} fill="none" strokeWidth={4} strokeOpacity={0.75} />
      )}
      <Path d={dots} {...strokeProps} strokeWidth={6.5} testID="wire-particles" />
    </>
  );
}
