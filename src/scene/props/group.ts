import { visitVisibleProps } from './drawList';
import type { Prop } from './prop';

/**
 * Returns a prop that is sorted like `base` and draws `children` after it in the order given, for things that
 * stand on a large model. The poses of `children` are relative to the pose of `base`.
 */
export function createGroupProp(base: Prop, children: Prop[]): Prop {
  return {
    ...base,
    draw(frame, projection) {
      const { rightM, depthM, yawRad } = projection;
      const sin = Math.sin(yawRad);
      const cos = Math.cos(yawRad);
      const viewpoint = {
        x: depthM * sin - rightM * cos,
        z: -rightM * sin - depthM * cos,
        yawRad: -yawRad,
        sin: -sin,
        cos,
      };
      base.draw(frame, projection);
      visitVisibleProps(children, viewpoint, frame, (child, item) => child.draw(frame, item));
    },
  };
}
