import type { ImageSourcePropType } from 'react-native';

/** The sign-in mosaic, in row-major order for a 3 × 3 grid. */
export const mosaicImages: readonly ImageSourcePropType[] = [
  require('./hat-rust-tree.jpg'),
  require('./yarn-seaglass-variegated.jpg'),
  require('./pullover-navy-tree.jpg'),
  require('./mittens-berry-heart.jpg'),
  require('./crochet-blanket-honey.jpg'),
  require('./socks-teal-zig.jpg'),
  require('./yarn-honey.jpg'),
  require('./shawl-blush-heart.jpg'),
  require('./hat-moss-diamond.jpg'),
];
