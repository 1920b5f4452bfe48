import { markMilestonesCelebrated } from '../db/milestones';

/** Marks a milestone as celebrated, and the habit's lower ones with it. */
export const dismissMilestone = ({ database }, { habitId, day }) => {
  database.runTransaction(() =>
    markMilestonesCelebrated(database, habitId, day),
  );
};
