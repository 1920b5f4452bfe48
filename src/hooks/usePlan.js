import { useCurrentDate } from '../context/ClockProvider';
import { getPlan } from '../queries/plan';
import { useLiveQuery } from './useLiveQuery';

export const usePlan = () => useLiveQuery(getPlan, useCurrentDate().now);
