/** Rendered by `npm run render:illustrations`. */
export const ILLUSTRATIONS = {
  barrier: require('../../assets/illustrations/barrier.png'),
  car: require('../../assets/illustrations/car.png'),
  chart: require('../../assets/illustrations/chart.png'),
  cones: require('../../assets/illustrations/cones.png'),
  greenLight: require('../../assets/illustrations/greenLight.png'),
  loudspeaker: require('../../assets/illustrations/loudspeaker.png'),
  search: require('../../assets/illustrations/search.png'),
  signposts: require('../../assets/illustrations/signposts.png'),
  trophy: require('../../assets/illustrations/trophy.png'),
} satisfies Record<string, number>;

export type IllustrationName = keyof typeof ILLUSTRATIONS;
