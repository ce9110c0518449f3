import { TEST_LOGINS } from './testLogins.js';

const [ALEX, SAM] = TEST_LOGINS.map(({ uid }) => uid);

const repeatDaily = (interval = 1) => ({ repeat: 'daily', interval });
const repeatWeekly = (weekdays, interval = 1) => ({ repeat: 'weekly', weekdays, interval });
const repeatMonthly = (monthDay, interval = 1) => ({ repeat: 'monthly', monthDay, interval });

// Besides editor fields: `dueInDays` dates a one-off, `idleDays` ends the history that many days
// ago, and `isPaused` pauses the chore afterwards.
export const DEMO_CHORES = [
  { title: 'Feed Miso 🐈', ...repeatDaily(), dueTime: '07:30', assignee: SAM },
  { title: 'Empty the dishwasher', ...repeatDaily(), dueTime: '08:00', assignee: ALEX },
  { title: 'Wipe the kitchen counters', ...repeatDaily() },
  { title: 'Ten-minute tidy', ...repeatDaily(), dueTime: '21:30', reminder: 'at' },
  { title: 'Scoop the litter tray', ...repeatDaily(2), assignee: ALEX, idleDays: 4 },
  { title: 'Water the plants', ...repeatDaily(3), assignee: SAM, idleDays: 6 },
  { title: 'Take out bins', ...repeatWeekly([1, 4]), dueTime: '19:00', reminder: 'h1' },
  { title: 'Laundry', ...repeatWeekly([3, 6]), notes: 'Wool goes on the cold cycle.' },
  { title: 'Weekly food shop', ...repeatWeekly([6]), dueTime: '10:00', assignee: ALEX },
  { title: 'Plan the week’s dinners', ...repeatWeekly([5]), assignee: SAM },
  { title: 'Vacuum the flat', ...repeatWeekly([0]), assignee: SAM },
  { title: 'Clean the bathroom', ...repeatWeekly([0]), assignee: ALEX },
  { title: 'Swap the towels', ...repeatWeekly([2]) },
  { title: 'Change the bed', ...repeatWeekly([0], 2) },
  { title: 'Take the glass to recycling', ...repeatWeekly([2], 2), assignee: SAM },
  { title: 'Mop the floors', ...repeatWeekly([3], 2), assignee: ALEX },
  { title: 'Pay the rent', ...repeatMonthly(1), assignee: ALEX, reminder: 'd1' },
  { title: 'Descale the kettle', ...repeatMonthly(15), assignee: SAM },
  { title: 'Read the meters', ...repeatMonthly(31), notes: 'The key is on the hook by the door.' },
  { title: 'Clean out the fridge', ...repeatMonthly(20) },
  { title: 'Test the smoke alarms', ...repeatMonthly(10, 3), assignee: ALEX },
  { title: 'Sweep the balcony', ...repeatWeekly([6]), idleDays: 30, isPaused: true },
  { title: 'Return the parcel', dueInDays: 0, assignee: ALEX },
  { title: 'Book the boiler service', dueInDays: 4, assignee: SAM },
  { title: 'Hang the hallway mirror', dueInDays: -9 },
];
