import { View } from 'react-native';
import FlowerPink from '../../../../assets/scene/flowerPink.svg';
import FlowerViolet from '../../../../assets/scene/flowerViolet.svg';
import FlowerWhite from '../../../../assets/scene/flowerWhite.svg';
import ScaleIn from './ScaleIn';

const FLOWERS = [
  { Flower: FlowerWhite, left: '1%', top: 8 },
  { Flower: FlowerViolet, left: '7%', top: 44 },
  { Flower: FlowerPink, left: '47%', top: 2 },
  { Flower: FlowerWhite, left: '54%', top: 40 },
  { Flower: FlowerPink, left: '92%', top: 0 },
];
const STAGGER_MS = 90;

const Flowers = () =>
  FLOWERS.map(({ Flower, left, top }, index) => (
    <View key={left} className="absolute" style={{ left, top }}>
      <ScaleIn delayMs={index * STAGGER_MS}>
        <Flower width={26} height={33} />
      </ScaleIn>
    </View>
  ));

export default Flowers;
