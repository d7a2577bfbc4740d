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
    },
    "playlist": {
        "name": "Half guard",
        "pinned": True,
        "sortIndex": -1024,
        "gameplanCategory": "position",
        "createdAt": "2027-01-01T08:30:00.120Z",
    },
    "playlist_item": {
        "playlistId": "playlist-1",
        "videoId": "a_B-3",
        "sortIndex": 2048,
        "addedAt": "2027-01-02T00:00:00.000Z",
        "note": "Watch the knee",
        "startSec": 95,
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
    },
    "challenge_log": {"challengeId": "challenge-1", "at": "2027-01-03T19:05:00.000Z", "delta": -1},
    "trainer": {"name": "Marta", "belt": "brown", "notes": ""},
    "lesson_plan": {
        "title": "Back escapes",
        "focus": "Hand fighting",
        "plannedFor": "2027-02-01",
        "body": "Warm up, drill, spar",
    },
    "class_slot": {
        "weekday": 7,
        "startTime": "06:05",
        "durationMin": 60,
        "title": "Fundamentals",
        "trainerId": "trainer-1",
        "lessonPlanId": None,
    },
    "class_override": {
        "slotId": "slot-1",
        "date": "2027-01-10",
        "trainerId": None,
        "lessonPlanId": "plan-1",
        "cancelled": False,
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
}


def build_record(record_id="record-1", updated_at=UPDATED_AT, *, entity="journal_entry", **data):
    return {
        "entity": entity,
        "id": record_id,
        "updatedAt": updated_at,
        "deleted": False,
        "data": SAMPLE_DATA[entity] | data,
    }


def build_records(count, prefix="record"):
    return [build_record(f"{prefix}-{index}") for index in range(count)]


def build_deletion(record, updated_at=LATER):
    return record | {"updatedAt": updated_at, "deleted": True, "data": None}


def build_image(color="navy", image_format="JPEG", **options):
    stream = BytesIO()
    Image.new("RGB", (32, 24), color).save(stream, image_format, **options)
    return stream.getvalue()
