import { FlatList, StyleSheet, View } from 'react-native';

const styles = StyleSheet.create({
  // Lets the last item scroll clear of the floating tab bar.
  content: { paddingBottom: 104 },
});

const renderColumn = content =>
  content ? (
    <View className="w-full max-w-content gap-3 self-center px-4 py-1.5">
      {content}
    </View>
  ) : null;

/** One scrolling column: `header`, the virtualised `items`, then `children`. */
const ColumnList = ({ header, items = [], renderItem, children }) => (
  <FlatList
    data={items}
    renderItem={({ item }) => renderColumn(renderItem(item))}
    ListHeaderComponent={renderColumn(header)}
    ListFooterComponent={renderColumn(children)}
    contentContainerStyle={styles.content}
  />
);

export default ColumnList;
