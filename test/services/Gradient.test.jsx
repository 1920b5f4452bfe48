import { render, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import Gradient from '../../src/services/Gradient';

test('renders the colors from top to bottom', () => {
  render(
    <Gradient
      colors={['#FCFBF9', '#FAF6F0']}
      style={StyleSheet.absoluteFill}
    />,
  );

  expect(screen.root.props).toMatchObject({
    colors: [processColor('#FCFBF9'), processColor('#FAF6F0')],
    startPoint: { x: 0.5, y: 0 },
    endPoint: { x: 0.5, y: 1 },
    style: StyleSheet.absoluteFill,
  });
});
