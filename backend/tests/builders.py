from io import BytesIO

from PIL import Image

EARLIER = "2027-01-04T09:59:59.999Z"
UPDATED_AT = "2027-01-04T10:00:00.000Z"
LATER = "2027-01-04T10:00:00.001Z"
PHOTO_KEY = "5f0c6c0e-2d5b-4f6f-9d58-3a7f1f1b8a01"
OTHER_PHOTO_KEY = "c1a9d7a4-7b0e-4c43-8a55-90e6f3d2b702"

SAMPLE_DATA = {
    "journal_entry": {
        "startedAt": "2027-01-04T07:00:00+09:00",
        "sessionType": "open_mat",
        "category": "nogi",
        "durationMin": 90,
        "partner": "João, 健二",
        "imageKey": PHOTO_KEY,
        "techniques": [{"name": "D'Arce", "landedCount": 2, "concededCount": 0}],
        "notes": "Kept the underhook.\nLost it twice 🤼",
        "rounds": [
            {
                "partner": "Marta",
                "techniques": [{"name": "Kimura", "landedCount": 1, "concededCount": 0}],
                "result": "win",
            }
        ],
        "eventName": "Winter Open",
        "medal": "bronze",
    },
    "playlist": {
        "name": "Half guard",
        "pinned": True,
        "sortIndex": -1024,
        "gameplanCategory": "position",
        "createdAt": "2027-01-01T08:30:00.120Z",
        "notes": "Knee shield first",
    },
    "playlist_item": {
        "playlistId": "playlist-1",
        "videoId": "a_B-3",
        "sortIndex": 2048,
        "addedAt": "2027-01-02T00:00:00.000Z",
        "note": "Watch the knee",
        "startSec": 95,
        "endSec": 110,
        "title": "Knee shield basics",
        "channelName": "Guard Lab",
        "thumbnailUrl": "https://images.example/a_B-3/hqdefault.jpg",
        "durationSec": None,
    },
    "timer_preset": {"name": "Rounds", "rounds": 6, "workSec": 300, "restSec": 0, "warnSec": 10},
    "challenge": {
        "technique": "Kimura",
        "targetCount": 20,
        "days": 30,
        "startDate": "2027-01-01",
        "abandonedAt": None,
        "excludedEntryIds": ["record-2"],
    },
    "challenge_log": {"challengeId": "challenge-1", "at": "2027-01-03T19:05:00.000Z", "delta": -1},
    "trainer": {"name": "Marta", "belt": "brown", "notes": ""},
    "lesson_plan": {
        "title": "Back escapes",
        "focus": "Hand fighting",
        "plannedFor": "2027-02-01",
        "body": "Warm up, drill, spar",
        "blocks": [
            {
                "title": "Drill",
                "rounds": 4,
                "workSec": 180,
                "restSec": 30,
                "warnSec": 10,
                "startsManually": True,
            }
        ],
    },
    "class_slot": {
        "weekday": 7,
        "startTime": "06:05",
        "durationMin": 60,
        "title": "Fundamentals",
        "trainerId": "trainer-1",
        "lessonPlanId": None,
        "startDate": "2027-01-03",
        "endDate": None,
        "requiresLesson": False,
    },
    "class_override": {
        "slotId": "slot-1",
        "date": "2027-01-10",
        "trainerId": None,
        "lessonPlanId": "plan-1",
        "cancelled": False,
        "hasNoLesson": False,
    },
    "taught_class": {
        "slotId": None,
        "date": "2027-01-03",
        "trainerId": "trainer-1",
        "lessonPlanId": None,
        "classTitle": "Fundamentals",
        "startTime": "06:05",
        "durationMin": 60,
        "trainerName": "Marta",
        "lessonTitle": None,
        "lessonFocus": None,
        "lessonBody": None,
        "notes": "12 on the mat",
    },
    "preference": {"value": 3},
    "technique_note": {"name": "Kimura", "kind": None, "notes": "Elbow high", "isFocus": True},
    "promotion": {"date": "2026-12-12", "belt": "blue", "stripeCount": 2, "notes": ""},
    "training_break": {"startDate": "2026-08-01", "endDate": None, "reason": "Knee"},
    "curriculum": {
        "name": "Fundamentals",
        "lessonPlanIds": ["plan-1", "plan-2"],
        "slotIds": ["slot-1"],
        "startDate": "2027-01-03",
        "repeats": True,
    },
    "gym_closure": {"startDate": "2026-12-24", "endDate": "2026-12-26", "reason": "Holidays"},
}


def build_record(record_id="record-1", updated_at=UPDATED_AT, *, entity="journal_entry", **data):
    return {
        "entity": entity,
        "id": record_id,
        "updatedAt": updated_at,
        "deleted": False,
        "data": SAMPLE_DATA[entity] | data,
    }


def build_release_1_0_record(updated_at=UPDATED_AT, **data):
    """Return a journal entry with only the fields that release 1.0.0 sends."""
    record = build_record(updated_at=updated_at, **data)
    for name in ["rounds", "eventName", "medal"]:
        del record["data"][name]
    return record


def build_edit(record, updated_at, **changes):
    """Return `record` with `changes` and `deleted` stamped `updated_at`."""
    field_updated_at = {
        name: record.get("fieldUpdatedAt", {}).get(name, record["updatedAt"])
        for name in record["data"]
        if name not in changes
    }
    data = record["data"] | changes
    return record | {"updatedAt": updated_at, "data": data, "fieldUpdatedAt": field_updated_at}


def build_records(count, prefix="record"):
    return [build_record(f"{prefix}-{index}") for index in range(count)]


def build_deletion(record, updated_at=LATER):
    return record | {"updatedAt": updated_at, "deleted": True, "data": None}


def build_image(color="navy", image_format="JPEG", **options):
    stream = BytesIO()
    Image.new("RGB", (32, 24), color).save(stream, image_format, **options)
    return stream.getvalue()
