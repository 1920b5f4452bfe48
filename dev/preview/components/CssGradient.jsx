import { View } from 'react-native';

const CssGradient = ({ colors, style, ...viewProps }) => (
  <View
    {...viewProps}
    style={[
      style,
      { backgroundImage: `linear-gradient(${colors.join(', ')})` },
    ]}
  />
);

export default CssGradient;
