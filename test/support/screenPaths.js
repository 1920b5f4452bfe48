// The way to every screen and dialog, for checks that apply to all of them.
import {
  confirmDialog,
  enterPin,
  getTile,
  openDashboard,
  pressButton,
  pressElement,
  pressRole,
  returnToGarden,
  typeText,
} from './actions';
import { launchApp, renderApp } from './app';
import { createTestServices, repeatCount } from './family';
import { openTab } from './parentActions';

const COUNT_HABIT = {
  title: 'Drink water',
  routine: 'morning',
  kind: 'count',
  target: 10,
  unit: 'glasses',
  isWater: true,
  schedule: { mode: 'custom', days: [3, 4, 5] },
  reminderTime: '18:00',
  waterInterval: { everyHours: 2, start: '09:00', end: '17:00' },
  pastCounts: [10, 4],
};
const CHILDREN = {
  Ada: [COUNT_HABIT, { title: 'Read' }],
  Ben: [],
};

const launchFreshInstall = () => renderApp(createTestServices());
const launchFree = () => launchApp({ children: CHILDREN });
const launchPro = () => launchApp({ children: CHILDREN, isPro: true });

const reachStreak = async streak => {
  await launchApp({ habits: [{ pastCounts: repeatCount(1, streak - 1) }] });
  await pressElement(getTile());
};

const FIRST_CHILD = [launchFreshInstall, 'Start our garden'];
const FIRST_PIN = [...FIRST_CHILD, () => typeText('Name', 'Ada'), 'Continue'];
const DASHBOARD = [launchPro, openDashboard];
const FREE_DASHBOARD = [launchFree, openDashboard];
const HABIT_EDITOR = [...DASHBOARD, /^Drink water/];

const INSIGHTS = [...DASHBOARD, () => openTab('Insights')];
const CHILD_LIST = [...DASHBOARD, () => openTab('Children')];
const SETTINGS = [...DASHBOARD, () => openTab('Settings')];
const RECOVERY_CODE = [...SETTINGS, /^Recovery code/, enterPin];

/** A step is a function to run, or the name of a button to press. */
const STEPS_BY_SCREEN = {
  Welcome: [launchFreshInstall],
  'first child': FIRST_CHILD,
  'first PIN': FIRST_PIN,
  'biometric offer': [...FIRST_PIN, enterPin, enterPin],
  'empty Garden': [launchApp],
  Garden: [launchFree],
  'badge shelf': [launchFree, 'My badges'],
  'milestone overlay': [() => reachStreak(7)],
  Graduation: [() => reachStreak(22)],
  'Parent Unlock': [launchFree, 'Parent area'],
  'forgotten PIN': [
    ...RECOVERY_CODE,
    'Back',
    returnToGarden,
    'Parent area',
    'Forgot PIN?',
  ],
  'empty Dashboard': [launchApp, openDashboard],
  Dashboard: FREE_DASHBOARD,
  'Fix yesterday dialog': [...DASHBOARD, 'Fix yesterday'],
  'Add habit': [...FREE_DASHBOARD, 'Add habit'],
  'Template Library': [...DASHBOARD, 'Add habit', /From template/],
  'Habit Editor': HABIT_EDITOR,
  'icon dialog': [...HABIT_EDITOR, /^Icon/],
  'deletion dialog': [...HABIT_EDITOR, 'Delete habit'],
  'habit order': [...DASHBOARD, /^Reorder/],
  'days off list': [...DASHBOARD, 'Sick today', confirmDialog, 'Days off'],
  'days off editor': [...DASHBOARD, 'Days off', 'Add days off'],
  Insights: INSIGHTS,
  'locked Insights': [...FREE_DASHBOARD, () => openTab('Insights')],
  'monthly history': [...INSIGHTS, /Drink water/],
  Children: CHILD_LIST,
  'child editor': [...CHILD_LIST, /^Ada/],
  Settings: SETTINGS,
  Appearance: [...SETTINGS, /^Appearance/],
  Language: [...SETTINGS, /^Language/],
  'biometric setup': [
    ...SETTINGS,
    () => pressRole('switch', 'Face or fingerprint unlock'),
    confirmDialog,
  ],
  'Change PIN': [...SETTINGS, 'Change PIN'],
  'recovery code': RECOVERY_CODE,
  Privacy: [...SETTINGS, /^Privacy/],
  Paywall: [...FREE_DASHBOARD, 'Upgrade'],
};

export const SCREEN_NAMES = Object.keys(STEPS_BY_SCREEN);

/** Launches the App and navigates to `screenName`, one of SCREEN_NAMES. */
export const openScreen = async screenName => {
  for (const step of STEPS_BY_SCREEN[screenName]) {
    await (typeof step === 'function' ? step() : pressButton(step));
  }
};
