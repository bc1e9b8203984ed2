import maxBy from 'lodash/maxBy';

import { getSectionEnd, type Placement } from '../../road/placement';
import type { SignMount } from '../../road/sectionTypes';
import type { Frame } from '../frame';
import type { Prop } from '../props/prop';
import { createGantry } from './gantry';
import { createPost } from './post';
import { createSignalProps } from './signalProps';
import { isMouthSign } from './signLayout';

const TUNNEL_RANGE_M = 100;

/** Returns the last post that a driver passes on the way to `mount`. */
function findPreviousPost({ section, previous }: Placement, mount: SignMount): SignMount | undefined {
  const posts = section.signs.filter(
    (other) =>
      other.kind === 'post' &&
      other.atM < mount.atM &&
      !isMouthSign(section, other) &&
      !(other.exit && mount.exit),
  );
  return maxBy(posts, 'atM') ?? (previous ? findPreviousPost(previous.placement, mount) : undefined);
}

/** Returns true if a driver first sees `mount` from inside a tunnel, or through one. */
function isBehindTunnel({ section, previous }: Placement, mount: SignMount): boolean {
  if (getSectionEnd(section) < mount.atM - TUNNEL_RANGE_M) return false;
  return section.landmark === 'tunnel' || (previous !== null && isBehindTunnel(previous.placement, mount));
}

export function createSignProps(placement: Placement, mount: SignMount): Prop[] {
  const { section } = placement;
  // A face is drawn over the scenery, so one on a side road would show through the corner's buildings.
  const isVisible = ({ simulation: { car } }: Frame) => {
    const exit = car.placement.section === section ? car.exit : section.exits[0];
    return !mount.exit || mount.exit === 'straight' || mount.exit === exit.direction;
  };
  const parts =
    mount.kind === 'post'
      ? createPost(section, mount, findPreviousPost(placement, mount))
      : createGantry(section, mount);
  const canBeOccluded =
    (mount.kind === 'post' || section.profile.setting === 'city') && !isBehindTunnel(placement, mount);
  return createSignalProps({ ...parts, canBeOccluded, isVisible });
}
