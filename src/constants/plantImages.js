import AppleSeed from '../../assets/plants/apple/seed.svg';
import AppleSeedDrooping from '../../assets/plants/apple/seedDrooping.svg';
import AppleSprout from '../../assets/plants/apple/sprout.svg';
import AppleSapling from '../../assets/plants/apple/sapling.svg';
import AppleYoungTree from '../../assets/plants/apple/youngTree.svg';
import AppleTree from '../../assets/plants/apple/tree.svg';
import AppleTreeDrooping from '../../assets/plants/apple/treeDrooping.svg';
import CherrySeed from '../../assets/plants/cherry/seed.svg';
import CherrySeedDrooping from '../../assets/plants/cherry/seedDrooping.svg';
import CherrySprout from '../../assets/plants/cherry/sprout.svg';
import CherrySapling from '../../assets/plants/cherry/sapling.svg';
import CherryYoungTree from '../../assets/plants/cherry/youngTree.svg';
import CherryTree from '../../assets/plants/cherry/tree.svg';
import CherryTreeDrooping from '../../assets/plants/cherry/treeDrooping.svg';
import PineSeed from '../../assets/plants/pine/seed.svg';
import PineSeedDrooping from '../../assets/plants/pine/seedDrooping.svg';
import PineSprout from '../../assets/plants/pine/sprout.svg';
import PineSapling from '../../assets/plants/pine/sapling.svg';
import PineYoungTree from '../../assets/plants/pine/youngTree.svg';
import PineTree from '../../assets/plants/pine/tree.svg';
import PineTreeDrooping from '../../assets/plants/pine/treeDrooping.svg';
import PalmSeed from '../../assets/plants/palm/seed.svg';
import PalmSeedDrooping from '../../assets/plants/palm/seedDrooping.svg';
import PalmSprout from '../../assets/plants/palm/sprout.svg';
import PalmSapling from '../../assets/plants/palm/sapling.svg';
import PalmYoungTree from '../../assets/plants/palm/youngTree.svg';
import PalmTree from '../../assets/plants/palm/tree.svg';
import PalmTreeDrooping from '../../assets/plants/palm/treeDrooping.svg';
import MapleSeed from '../../assets/plants/maple/seed.svg';
import MapleSeedDrooping from '../../assets/plants/maple/seedDrooping.svg';
import MapleSprout from '../../assets/plants/maple/sprout.svg';
import MapleSapling from '../../assets/plants/maple/sapling.svg';
import MapleYoungTree from '../../assets/plants/maple/youngTree.svg';
import MapleTree from '../../assets/plants/maple/tree.svg';
import MapleTreeDrooping from '../../assets/plants/maple/treeDrooping.svg';

// A drooping plant has streak 0, so it is a seed or a graduated tree.
export const PLANT_IMAGES = {
  apple: {
    seed: AppleSeed,
    seedDrooping: AppleSeedDrooping,
    sprout: AppleSprout,
    sapling: AppleSapling,
    youngTree: AppleYoungTree,
    tree: AppleTree,
    treeDrooping: AppleTreeDrooping,
  },
  cherry: {
    seed: CherrySeed,
    seedDrooping: CherrySeedDrooping,
    sprout: CherrySprout,
    sapling: CherrySapling,
    youngTree: CherryYoungTree,
    tree: CherryTree,
    treeDrooping: CherryTreeDrooping,
  },
  pine: {
    seed: PineSeed,
    seedDrooping: PineSeedDrooping,
    sprout: PineSprout,
    sapling: PineSapling,
    youngTree: PineYoungTree,
    tree: PineTree,
    treeDrooping: PineTreeDrooping,
  },
  palm: {
    seed: PalmSeed,
    seedDrooping: PalmSeedDrooping,
    sprout: PalmSprout,
    sapling: PalmSapling,
    youngTree: PalmYoungTree,
    tree: PalmTree,
    treeDrooping: PalmTreeDrooping,
  },
  maple: {
    seed: MapleSeed,
    seedDrooping: MapleSeedDrooping,
    sprout: MapleSprout,
    sapling: MapleSapling,
    youngTree: MapleYoungTree,
    tree: MapleTree,
    treeDrooping: MapleTreeDrooping,
  },
};
