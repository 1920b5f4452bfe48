import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import {
  decrementEntryCount,
  incrementEntryCount,
  toggleEntry,
} from '../../../commands/entries';
import { useCommand } from '../../../hooks/useCommand';
import { useFeedback } from '../../../hooks/useFeedback';

const EFFECT_DURATION_MS = 1400;
const NO_EFFECTS = { wateringKey: 0, confettiKey: 0 };

/**
 * The commands of one tile, with their sound and `bounceFrom(scale)`. A key in
 * `effects` is 0 while its animation is idle, and changes to restart it.
 */
export const useEntryActions = ({ id, title, kind }, bounceFrom) => {
  const { t } = useTranslation();
  const runCommand = useCommand();
  const playFeedback = useFeedback();
  const [effects, setEffects] = useState(NO_EFFECTS);

  useEffect(() => {
    if (effects === NO_EFFECTS) {
      return undefined;
    }
    const timer = setTimeout(() => setEffects(NO_EFFECTS), EFFECT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [effects]);

  const changeEntry = async (command, ...args) => {
    const { value: change } = await runCommand(command, id, ...args);
    if (!change) {
      return;
    }
    if (change.count < change.previousCount) {
      playFeedback('undo');
      setEffects(NO_EFFECTS);
      return;
    }
    const isCompletion = change.isDone && !change.wasDone;
    playFeedback(isCompletion ? 'complete' : 'increment');
    bounceFrom(isCompletion ? 0.6 : 0.88);
    setEffects(({ wateringKey, confettiKey }) => ({
      wateringKey: wateringKey + 1,
      confettiKey: isCompletion ? confettiKey + 1 : confettiKey,
    }));
    if (isCompletion) {
      AccessibilityInfo.announceForAccessibility(
        t('garden.completed', { title }),
      );
    }
  };

  return {
    effects,
    handlePress: () =>
      changeEntry(kind === 'count' ? incrementEntryCount : toggleEntry),
    addCount: amount => changeEntry(incrementEntryCount, amount),
    removeOne: () => changeEntry(decrementEntryCount),
  };
};
