import { renderHook } from '@testing-library/react-native';

import { STANDARD_CLASS_BLOCKS } from '@/constants/timer';
import { ServicesContext } from '@/services/servicesContext';
import { usePendingRunStore, useTimerRunStore } from '@/store/timerRunStore';
import { createFakeTimerAudio } from '@test/fakes/fakeTimerAudio';

import { useRunClass } from './useStartRun';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn() } }));

const REQUEST = { name: 'Basics', blocks: [], lessonText: '', classId: 'basics:2027-01-08' };

const getRun = () => useTimerRunStore.getState().run;

function renderRunClass() {
  jest.useFakeTimers();
  useTimerRunStore.setState({ run: null });
  usePendingRunStore.setState({ request: null });
  const services = { timerAudio: createFakeTimerAudio() };
  const wrapper = ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>;
  return renderHook(useRunClass, { wrapper }).result.current;
}

it('runs the standard class for a plan without blocks', () => {
  renderRunClass()(REQUEST);

  expect(getRun().blocks).toEqual(STANDARD_CLASS_BLOCKS);
});

it('holds a request for another class while one is in progress', () => {
  const runClass = renderRunClass();
  runClass(REQUEST);

  runClass({ ...REQUEST, name: 'Wrestling', classId: null });

  expect([getRun().name, usePendingRunStore.getState().request.name]).toEqual([
    'Basics',
    'Wrestling',
  ]);
});

it('only reopens a class that is already in progress', () => {
  const runClass = renderRunClass();
  runClass(REQUEST);
  const firstRun = getRun();

  runClass(REQUEST);

  expect(getRun()).toBe(firstRun);
  expect(usePendingRunStore.getState().request).toBeNull();
});
