import type { Section, SignMount } from '../../road/sectionTypes';
import type { Frame } from '../frame';
import type { Prop } from '../props/prop';
import { createGantry } from './gantry';
import { createPost } from './post';
import { createSignalProps } from './signalProps';

export function createSignProps(section: Section, mount: SignMount): Prop[] {
  const isVisible = ({ simulation: { car } }: Frame) => {
    const exit = car.placement.section === section ? car.exit : section.exits[0];
    return !mount.exit || mount.exit === exit.direction;
  };
  const createMount = mount.kind === 'post' ? createPost : createGantry;
  return createSignalProps({ ...createMount(section, mount), isVisible });
}
