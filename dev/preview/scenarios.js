import { SCENARIOS } from '../scenarios';

export const PREVIEW_SCENARIOS = [
  ...SCENARIOS,
  { id: 'fresh-install', label: 'Fresh install', load: async () => {} },
];

/** Reloads the page, so that the scenario loads while the app is not running. */
export const requestScenario = scenarioId => {
  const url = new URL(location.href);
  url.searchParams.set('scenario', scenarioId);
  location.replace(url);
};

/** Returns the scenario that the URL names, or null, and removes the parameter. */
export const consumeRequestedScenario = () => {
  const url = new URL(location.href);
  const scenarioId = url.searchParams.get('scenario');
  if (scenarioId === null) {
    return null;
  }
  url.searchParams.delete('scenario');
  history.replaceState(null, '', url);

  const scenario = PREVIEW_SCENARIOS.find(({ id }) => id === scenarioId);
  if (!scenario) {
    const validIds = PREVIEW_SCENARIOS.map(({ id }) => id).join(', ');
    throw new Error(
      `scenario must be one of ${validIds}, received ${scenarioId}`,
    );
  }
  return scenario;
};
