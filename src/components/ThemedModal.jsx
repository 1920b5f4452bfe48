import { Modal, View } from 'react-native';
import { useAppearance } from '../context/AppearanceProvider';
import TouchGuard from './TouchGuard';

/** A full-screen modal, open while mounted. `onClose` handles Android's back. */
const ThemedModal = ({ guardDurationMs, onClose, children }) => {
  const { colorVariables } = useAppearance();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      onRequestClose={onClose}
    >
      {/* A modal is outside the view that defines the colour variables. */}
      <View
        className="flex-1"
        style={colorVariables}
        collapsable={false}
        onAccessibilityEscape={onClose}
      >
        {children}
        <TouchGuard durationMs={guardDurationMs} />
      </View>
    </Modal>
  );
};

export default ThemedModal;
