// In a pattern, spaces separate words and "|" separates the alternatives for one word.
const OWNER = 'the|my|his|her|their|your';
const OBJECT = 'me|him|her|them';
const GET = 'get|gets|got|getting';
const TAKE = 'take|takes|took|taken|taking';
const PASS = 'pass|passes|passed|passing';
const ESCAPE = 'escape|escapes|escaped|escaping';
const BREAK = 'break|breaks|broke|breaking';
const RECOVER =
  'recover|recovers|recovered|recovering|regain|regained|regaining|replace|replaced|replacing';

/** Misspellings, short forms and verb phrases by catalogue name. Unlike aliases, none is shown. */
export const PATTERNS_BY_NAME: Record<string, string[]> = {
  Armbar: ['armbarr|ambar|juji'],
  Triangle: ['triange|traingle|trianlge|triangel'],
  'Rear naked choke': ['rear naked', 'rear choke', 'rear neck|necked choke', 'real naked choke'],
  Kimura: ['kimora|kamura|kumura|kimmura|kimure'],
  Guillotine: ['guilotine|guillotin|gillotine|guillitine|guiotine|guilliotine|guillatine'],
  Americana: ['amerikana|americanna', 'american lock'],
  'Arm triangle': ['head arm choke', 'head and arm triangle'],
  'Heel hook': ['heal hook'],
  'Bow and arrow choke': ['bow n arrow'],
  'D’Arce choke': ['darcy|darse|dearce'],
  Omoplata: ['omaplata|omoplatta|omniplata|umaplata|omplata'],
  'Ezekiel choke': ['ezekial|ezekeil|ezikiel|ezequial'],
  'Von Flue choke': ['von flu|flew'],
  'Closed guard': ['close guard', 'closed gaurd'],
  'Half guard': ['half gaurd'],
  'Open guard': ['open gaurd'],
  'Back control': [
    `${TAKE} ${OWNER} back`,
    `give|gives|gave|giving up ${OWNER} back`,
    `${GET} to ${OWNER} back`,
    'back taken|attack',
    'from the back',
  ],
  'Butterfly guard': ['butterfly'],
  'De la Riva guard': ['de la hiva|rive|riba'],
  'Spider guard': ['spider'],
  'Single leg X': ['ashi'],
  'Scarf hold': ['kesa|keza|kasa katame|getame', 'keza|kasa gatame'],
  Sweep: ['swept'],
  'Scissor sweep': ['scissors|sissor|scisor sweep'],
  'Flower sweep': ['pendulum'],
  'Tripod sweep': ['tripod'],
  Berimbolo: ['berimbola|barimbolo|birimbolo|berinbolo'],
  Pass: [`${PASS} guard|gaurd`, `${PASS} ${OWNER} guard|gaurd`, `${GET} passed`, 'passed me'],
  'Toreando pass': ['toreano|torreano|toriando|torreada|toreador|torreador|toreanda|bullfighter'],
  'Guard break': [`${BREAK} guard`, `${BREAK} ${OWNER} guard`, 'opening the guard'],
  Takedown: [`${TAKE} ${OBJECT} down`, 'taken down'],
  'Guard pull': ['pull|pulls|pulled|pulling|jump|jumped|jumping guard'],
  'Snap down': [`snap|snapped|snapping ${OBJECT} down`, 'snapped down'],
  'Fireman’s carry': ['fireman carry'],
  'Seoi nage': ['seo|seio|soi nage|nagi'],
  'Wrestle-up': ['wrestled|wrestling up'],
  'Mount escape': [`${ESCAPE} mount`, `${ESCAPE} from|${OWNER} mount`],
  'Side control escape': [`${ESCAPE} side control`, `${ESCAPE} from|${OWNER} side control`],
  'Back escape': [`${ESCAPE} the back`, `${ESCAPE} back control|mount`],
  'Bridge and roll': ['umpa|oompa', 'buck|bump and roll'],
  'Hip escape': ['hipped|hipping out', 'hipscape'],
  'North-south escape': [`${ESCAPE} north south`],
  'Turtle escape': [`${ESCAPE} turtle`],
  'Guard recovery': [`${RECOVER} guard`, `${RECOVER} ${OWNER} guard`],
  Overhook: ['wizzer|whizer'],
  Straitjacket: ['straight jacket'],
  'Guard retention': ['retain|retained|retaining guard', `retain|retaining ${OWNER} guard`],
  Frames: ['frame'],
  'Grip fighting': ['hand fight'],
  'Grip break': [`${BREAK} grip`, `${BREAK} ${OWNER} grip`],
  'Off-balancing': ['off balance'],
  Pummelling: ['pummel'],
  Inversion: ['inverting'],
};

/** Spellings that are also ordinary words or names. Each needs grappling context in its sentence. */
export const AMBIGUOUS_PATTERNS = [
  'pass|bridge|frame|frames|shrimp|truck|matrix|saddle|cradle|tripod|pendulum|butterfly|spider',
  'lockdown|headquarters|hq|seatbelt|sitout|peekout|slideby|throwby|canopener|giftwrap|hitchhiker',
  'darcy|411|bottomhalf|tophalf|fromtheback|offbalance|2on1|twoonone|100kilos|smother|overunder',
  'crossbody',
];

/** The words that give a sentence grappling context, in any inflection. */
export const CONTEXT_PATTERNS = [
  'drill|practice|practise|learn|learnt|taught|technique|spar|roll|round|rep|detail|setup|entry',
  'entries|escape|defend|defence|defense|attack|counter|submit|submission|sub|choke|tap|finish',
  'guard|grip|hook|hip|knee|elbow|leg|arm|forearm|shin|neck|collar|sleeve|lapel|pressure|position',
  'control|transition|opponent|bjj|jitsu|grappling|gi|nogi|worked|attempt|passing|framing',
  'bridging|shrimping|body|head|shoulder|chest|partner',
];

/** Phrases that contain a spelling and name no technique. They win as the longer match. */
export const EXCLUDED_PATTERNS = [
  `${PASS} out|away|by|along`,
  `${PASS} ${OWNER}|a test|exam|grading|time`,
  'day|week|month|guest|coaching|free|trial|gym|bus|boarding|time|weeks|months|years pass',
  'sweep|sweeps|swept|sweeping the mat|floor|gym|room|house|garage',
  'swept away',
  'clean sweep',
  'mount everest|fuji|rainier|kilimanjaro|vernon|pleasant|sinai',
  'camera|phone|wall|tv|gopro mount',
  'mount|mounted|mounting a|an|any comeback|offence|offense|defence|defense|attack',
  'time|door|picture|photo frame',
  'frame of mind',
  'bridge of',
  'bridge|bridging the gap',
  'food|my|his|her truck',
  'by|like a truck',
  'back in the saddle',
  'covid|during|since lockdown',
  'had|have|decided to sit out',
  'sit out a|the|of',
  'lock down the|his|her|their',
  `${GET} pummeled|pummelled`,
  'single|double leg squat|deadlift|rdl|balance|raise|hop|glute|press',
  'glute bridge',
  'turtle neck',
  'triangle pose',
];
