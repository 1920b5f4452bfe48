import AppText from './AppText';
import DialogCard from './DialogCard';
import ThemedModal from './ThemedModal';

/** A modal card, open while mounted. */
const Dialog = ({ title, footer, onClose, children }) => (
  <ThemedModal onClose={onClose}>
    <DialogCard footer={footer}>
      <AppText role="heading" variant="heading" className="pt-2 text-center">
        {title}
      </AppText>
      {children}
    </DialogCard>
  </ThemedModal>
);

export default Dialog;
