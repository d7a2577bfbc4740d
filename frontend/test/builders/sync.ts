import { buildEntry, buildRound, buildTechnique } from './journal';

const TIMESTAMP = '2027-01-04T18:30:00.000Z';

/** Each entity of release 1.0.0, with the fields that it has gained since. */
export const FIELDS_ADDED_IN_1_1 = {
  journal_entry: ['rounds', 'eventName', 'medal'],
  playlist: ['notes'],
  playlist_item: ['endSec'],
  timer_preset: [],
  challenge: ['excludedEntryIds'],
  challenge_log: [],
  trainer: [],
  lesson_plan: ['blocks'],
  class_slot: ['startDate', 'endDate', 'requiresLesson'],
  class_override: ['hasNoLesson'],
  taught_class: [],
};

/** The wire form of a journal entry, or of another entity's record through `overrides`. */
export function buildSyncRecord({ id, ...data }, overrides = {}) {
  return { entity: 'journal_entry', id, updatedAt: TIMESTAMP, deleted: false, data, ...overrides };
}

/** One record of each entity, with `text` in every free-text field. */
export function buildRecordsOfEveryEntity(text = 'Guard') {
  const classLinks = {
    id: 'slot:2027-01-04',
    slotId: 'slot',
    date: '2027-01-04',
    trainerId: 'trainer',
    lessonPlanId: null,
  };
  const classTime = { startTime: '18:00', durationMin: 60 };
  return {
    preference: [{ id: 'weeklyGoal', value: 4 }],
    technique_note: [{ id: 'guard', name: text, kind: 'escape', notes: text, isFocus: true }],
    journal_entry: [
      buildEntry({
        partner: text,
        notes: text,
        techniques: [buildTechnique(text)],
        rounds: [buildRound(text, [buildTechnique(text)], 'win')],
        eventName: text,
        medal: 'gold',
      }),
    ],
    promotion: [{ id: 'promotion', date: '2027-01-04', belt: 'blue', stripeCount: 2, notes: text }],
    training_break: [{ id: 'break', startDate: '2026-07-02', endDate: null, reason: text }],
    playlist: [
      {
        id: 'playlist',
        name: text,
        pinned: true,
        sortIndex: -1024,
        gameplanCategory: null,
        createdAt: TIMESTAMP,
        notes: text,
      },
    ],
    playlist_item: [
      {
        id: 'playlist:video',
        playlistId: 'playlist',
        videoId: 'video',
        sortIndex: 2 ** 40,
        addedAt: TIMESTAMP,
        note: text,
        startSec: 0,
        endSec: 40,
        title: text,
        channelName: text,
        thumbnailUrl: 'https://example.com/video.jpg',
        durationSec: null,
      },
    ],
    timer_preset: [{ id: 'preset', name: text, rounds: 5, workSec: 300, restSec: 60, warnSec: 10 }],
    challenge: [
      {
        id: 'challenge',
        technique: text,
        targetCount: 3,
        days: 7,
        startDate: '2027-01-04',
        abandonedAt: null,
        excludedEntryIds: ['entry'],
      },
    ],
    challenge_log: [{ id: 'log', challengeId: 'challenge', at: TIMESTAMP, delta: -1 }],
    trainer: [{ id: 'trainer', name: text, belt: 'brown', notes: text }],
    lesson_plan: [
      {
        id: 'plan',
        title: text,
        focus: text,
        plannedFor: null,
        body: text,
        blocks: [
          { title: text, rounds: 2, workSec: 60, restSec: 0, warnSec: 0, startsManually: true },
        ],
      },
    ],
    class_slot: [
      {
        id: 'slot',
        weekday: 1,
        ...classTime,
        title: text,
        trainerId: null,
        lessonPlanId: 'plan',
        startDate: '2027-01-04',
        endDate: null,
        requiresLesson: false,
      },
    ],
    class_override: [{ ...classLinks, cancelled: false, hasNoLesson: true }],
    taught_class: [
      {
        ...classLinks,
        ...classTime,
        classTitle: text,
        trainerName: text,
        lessonTitle: text,
        lessonFocus: null,
        lessonBody: text,
        notes: text,
      },
    ],
    curriculum: [
      {
        id: 'curriculum',
        name: text,
        lessonPlanIds: ['plan'],
        slotIds: ['slot'],
        startDate: '2027-01-04',
        repeats: true,
      },
    ],
    gym_closure: [{ id: 'closure', startDate: '2026-12-24', endDate: '2027-01-01', reason: text }],
  };
}
