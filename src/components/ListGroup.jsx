import { Children } from 'react';
import { View } from 'react-native';
import AppText from './AppText';
import Card from './Card';

/** A card of rows with dividers between them. */
const ListGroup = ({ title, children }) => (
  <View className="gap-2">
    {title && (
      <AppText
        role="heading"
        variant="label"
        tone="secondary"
        className="px-1 pt-1"
      >
        {title}
      </AppText>
    )}
    <Card className="px-4">
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          className={`border-divider ${index > 0 ? 'border-t' : ''}`}
        >
          {row}
        </View>
      ))}
    </Card>
  </View>
);

export default ListGroup;
