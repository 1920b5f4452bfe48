import { useCallback, useState } from 'react';
import { FlatList } from 'react-native';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { useLargeText } from '../../../hooks/useLargeText';
import { calculateGridLayout, listGridRows } from '../gridLayout';
import EmptyGarden from './EmptyGarden';
import MeadowFooter from './MeadowFooter';
import PlantRow from './PlantRow';

const GROW = { flexGrow: 1 };

const PlantGrid = ({ habits, hasChild, isBlooming, header }) => {
  const { width } = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const isLargeText = useLargeText();
  const { columnCount, tileWidth } = calculateGridLayout(
    width - insets.left - insets.right,
    isLargeText,
  );

  const [visibleRowKeys, setVisibleRowKeys] = useState([]);
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems }) =>
      setVisibleRowKeys(viewableItems.map(({ key }) => key)),
    [],
  );

  return (
    <FlatList
      testID="plant-grid"
      data={listGridRows(habits, columnCount)}
      renderItem={({ item: row, index }) => (
        <PlantRow
          habits={row.habits}
          headings={row.headings}
          index={index}
          tileWidth={tileWidth}
          isBlooming={isBlooming}
          isVisible={visibleRowKeys.includes(row.key)}
        />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={<EmptyGarden hasChild={hasChild} />}
      ListFooterComponent={<MeadowFooter isBlooming={isBlooming} />}
      ListFooterComponentStyle={GROW}
      contentContainerStyle={GROW}
      onViewableItemsChanged={handleViewableItemsChanged}
      initialNumToRender={5}
      // Confetti and tall plants extend beyond their row.
      removeClippedSubviews={false}
    />
  );
};

export default PlantGrid;
