import LinearGradient from 'react-native-linear-gradient';

const Gradient = ({ colors, style }) => (
  <LinearGradient colors={colors} style={style} />
);

export default Gradient;
