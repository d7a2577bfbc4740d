// Invented values in the column layouts of fitness trackers and gym systems.
import { parseJournalCsv } from './parseJournalCsv';

const parseLines = (...lines) => parseJournalCsv(lines.join('\n'), { defaultDurationMin: 60 });
const listExcludedNames = ({ sports }) =>
  sports.filter(({ isIncluded }) => !isIncluded).map(({ name }) => name);

beforeEach(() => setTimeZone('America/Los_Angeles'));

describe('Strava', () => {
  const LINES = [
    'Activity ID,Activity Date,Activity Name,Activity Type,Elapsed Time,Commute,Filename,Elapsed Time',
    '1,"Sep 24, 2025, 2:00:10 AM",Evening BJJ,Workout,5410,false,activities/1.fit.gz,5410.0',
    '2,"Sep 24, 2025, 1:30:00 AM",To BJJ,E-Bike Ride,1500,true,activities/2.gpx,1500.0',
  ];

  it('converts the start from UTC', () => {
    expect(parseLines(...LINES).entries[0].startedAt).toBe('2025-09-23T19:00:00-07:00');
  });

  it('excludes a ride whose name mentions grappling', () => {
    expect(listExcludedNames(parseLines(...LINES))).toEqual(['E-Bike Ride: To BJJ']);
  });

  it('omits file paths from the notes', () => {
    expect(parseLines(...LINES).entries[0].notes).not.toContain('activities/');
  });
});

describe('Garmin', () => {
  const LINES = [
    'Activity Type,Date,Favorite,Title,Calories,Time,Avg HR,Avg Pace',
    'Other,2025-09-23 18:31:12,false,Jiu-Jitsu,"1,012",01:12:33,141,--',
    'Cardio,2025-09-24 18:31:12,false,BJJ,612,00:58:10,139,--',
    'Cardio,2025-09-25 07:00:00,false,Cardio,300,00:28:10,150,--',
  ];

  it('reads Time as the duration', () => {
    expect(parseLines(...LINES).entries).toMatchObject([{ durationMin: 73 }]);
  });

  it('lists cardio titled BJJ separately from other cardio', () => {
    expect(listExcludedNames(parseLines(...LINES))).toEqual(['Cardio: BJJ', 'Cardio']);
  });
});

describe('Whoop', () => {
  const LINES = [
    'Cycle start time,Cycle timezone,Workout start time,Workout end time,Duration (min),Activity name',
    '2025-09-22 23:10:00,UTCZ,2025-09-23 18:31:40,2025-09-23 19:46:10,74,Jiu Jitsu',
    '2025-09-23 22:50:00,UTCZ,2025-09-24 08:00:00,2025-09-24 08:45:00,45,Spin class',
  ];

  it('excludes a class of another sport', () => {
    expect(listExcludedNames(parseLines(...LINES))).toEqual(['Spin class']);
  });

  it('omits the time zone and the end time from the notes', () => {
    expect(parseLines(...LINES).entries[0].notes).toBe('Activity name: Jiu Jitsu');
  });
});

describe('Apple Health', () => {
  it('reads the category from a camel-case activity type', () => {
    const { entries } = parseLines(
      'workoutActivityType,duration,durationUnit,startDate',
      'HKWorkoutActivityTypeWrestling,60.01,min,2025-09-23 18:31:40 -0700',
      'HKWorkoutActivityTypeWalking,27.5,min,2025-09-24 08:00:00 -0700',
    );

    expect(entries).toMatchObject([{ category: 'wrestling' }]);
  });

  it('excludes unrecognised workouts under the header Type', () => {
    const result = parseLines(
      'Type,Start,Duration',
      'Martial Arts,2025-09-23 18:31,01:15:00',
      'Core Training,2025-09-24 18:31,00:15:00',
    );

    expect(listExcludedNames(result)).toEqual(['Core Training']);
  });
});

describe('gym attendance', () => {
  it('excludes another sport under the header Description', () => {
    const result = parseLines(
      'Date,Time,Description,Status',
      '9/23/2025,7:00 pm,Adult BJJ Gi,Signed in',
      '9/24/2025,6:00 pm,Muay Thai,Signed in',
    );

    expect(listExcludedNames(result)).toEqual(['Muay Thai']);
  });

  it('excludes a class title of another program', () => {
    const result = parseLines(
      'Begin Date,Class,Program',
      '09/23/2025 7:00 PM,Fundamentals,Brazilian Jiu Jitsu',
      '09/24/2025 7:00 PM,Fundamentals,Capoeira',
    );

    expect(listExcludedNames(result)).toEqual(['Capoeira']);
  });
});
