import { useEffect, useState } from 'react';
import { dismissMilestone } from '../../../commands/milestones';
import ThemedModal from '../../../components/ThemedModal';
import { GRADUATION_DAY } from '../../../domain/growth';
import { useCommand } from '../../../hooks/useCommand';
import { useFeedback } from '../../../hooks/useFeedback';
import Graduation from './Graduation';
import MilestoneOverlay from './MilestoneOverlay';

// A child is often still tapping the plant when the ceremony opens.
const GUARD_DURATION_MS = 1200;

/** One modal for all pending milestones: iOS cannot present one as another closes. */
const MilestoneCeremony = ({ milestone }) => {
  const runCommand = useCommand();
  const playFeedback = useFeedback();
  const [hasDismissalFailed, setHasDismissalFailed] = useState(false);
  const isGraduation = milestone.day === GRADUATION_DAY;
  const milestoneKey = `${milestone.habitId} ${milestone.day}`;

  useEffect(() => {
    playFeedback(isGraduation ? 'graduation' : 'milestone');
  }, [playFeedback, isGraduation, milestoneKey]);

  const handleDismiss = async () => {
    const { ok } = await runCommand(dismissMilestone, milestone);
    setHasDismissalFailed(!ok);
  };

  // A full disk must not trap the child here. The ceremony plays again later.
  if (hasDismissalFailed) {
    return null;
  }
  const Content = isGraduation ? Graduation : MilestoneOverlay;
  return (
    <ThemedModal guardDurationMs={GUARD_DURATION_MS} onClose={handleDismiss}>
      <Content key={milestoneKey} {...milestone} onDismiss={handleDismiss} />
    </ThemedModal>
  );
};

export default MilestoneCeremony;
