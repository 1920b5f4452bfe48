import { PLANT_IMAGES } from '../../../src/constants/plantImages';
import { SPECIES } from '../../../src/domain/growth';

// A missed day resets the streak, so only a seed or a graduated tree droops.
test.each([
  'seed',
  'sprout',
  'sapling',
  'youngTree',
  'tree',
  'seedDrooping',
  'treeDrooping',
])('every species has its own %s image', imageName => {
  const images = SPECIES.map(species => PLANT_IMAGES[species][imageName]);

  expect(images).not.toContain(undefined);
  expect(new Set(images).size).toBe(SPECIES.length);
});
