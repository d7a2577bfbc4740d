/** The spellings that are also people's names. */
export const FIRST_NAMES = ['ezekiel', 'ezequiel', 'darcy'];

// In a pattern, spaces separate words and "|" separates the alternatives for one word.
const OWNER = 'the|my|his|her|their|your';
const OBJECT = 'me|him|her|them';
const FIRST_NAME = FIRST_NAMES.join('|');
const GET = 'get|gets|got|getting';
const TAKE = 'take|takes|took|taken|taking';
const PASS = 'pass|passes|passed|passing';
const ESCAPE = 'escape|escapes|escaped|escaping';
const PULL = 'pull|pulls|pulled|pulling|jump|jumps|jumped|jumping';
const BREAK = 'break|breaks|broke|breaking';
const RECOVER =
  'recover|recovers|recovered|recovering|regain|regained|regaining|replace|replaced|replacing';

/** Returns the patterns for escaping the position that `pattern` describes. */
function listEscapePatterns(pattern: string): string[] {
  return [ESCAPE, `${ESCAPE} from`, `${GET} out of`].flatMap((verb) => [
    `${verb} ${pattern}`,
    `${verb} the|his|her|bottom ${pattern}`,
  ]);
}

/** Misspellings, short forms and verb phrases by catalogue name. Unlike aliases, none is shown. */
export const PATTERNS_BY_NAME: Record<string, string[]> = {
  Armbar: ['armbarr|ambar|armabr|juji'],
  Triangle: ['triange|traingle|trianlge|triangel|triagle|trangle|tringle'],
  'Rear naked choke': [
    'rear naked',
    'rear choke',
    'rear neck|necked|nake choke',
    'real naked choke',
  ],
  Kimura: ['kimora|kamura|kumura|kimmura|kimure|kimoura', 'kimura armlock'],
  Guillotine: [
    'guilotine|guillotin|gillotine|guillitine|guiotine|guilliotine|guillatine|guiliotine|gullotine|guillotene|guilletine',
  ],
  Americana: ['amerikana|americanna', 'american lock', 'americana armlock'],
  'Arm triangle': ['head arm choke', 'head and arm triangle'],
  'Heel hook': ['heal hook'],
  'Bow and arrow choke': ['bow n arrow'],
  'D’Arce choke': ['darcy|darse|dearce', 'bravo|dars choke'],
  Omoplata: ['omaplata|omoplatta|omniplata|umaplata|omplata'],
  'Ezekiel choke': ['ezekial|ezekeil|ezikiel|ezequial|ezekel|ezekiael|ezechiel'],
  'Cross collar choke': ['x collar choke', 'cross collar|lapel strangle'],
  'Shoulder lock': ['shoulder crank'],
  'Arm lock': ['elbow lock'],
  'Von Flue choke': ['von flu|flew'],
  'Closed guard': ['close guard', 'closed|full gaurd'],
  'Half guard': ['half gaurd'],
  'Open guard': ['open gaurd'],
  'Side control': ['side contol|controll|ctrl|position|pin'],
  'Three-quarter mount': ['3 quarter mount'],
  'Knee on belly': ['knee to belly', 'knee on the belly|stomach'],
  'Back control': [
    `${TAKE} ${OWNER} back`,
    `give|gives|gave|giving up ${OWNER} back`,
    `give|gives|gave|giving|attack|attacked|attacking ${OWNER} back`,
    `${GET} to ${OWNER} back`,
    `${GET} ${OWNER} back`,
    'back taken|attack|position|retention',
    'from|to the back',
  ],
  'Butterfly guard': ['butterfly'],
  'De la Riva guard': ['de la hiva|rive|riba|heeva|river', 'dlariva|delriva'],
  'Lasso guard': ['laso'],
  'Spider guard': ['spider'],
  'Single leg X': ['ashi'],
  'Scarf hold': ['kesa|keza|kasa katame|getame', 'keza|kasa gatame'],
  'Knee reap': ['reap'],
  Sweep: ['swept|sweeep'],
  'Butterfly sweep': ['butterfly hook sweep'],
  'Scissor sweep': ['scissors|sissor|scisor sweep'],
  'Flower sweep': ['pendulum'],
  'Tripod sweep': ['tripod'],
  Berimbolo: ['berimbola|barimbolo|birimbolo|berinbolo'],
  Pass: [
    `${PASS} guard|gaurd`,
    `${PASS} ${OWNER} guard|gaurd`,
    `${GET} passed`,
    'passed me',
    `${GET} past ${OWNER} guard|legs`,
  ],
  'Knee cut': ['cross knee slice|slide|cut', 'knee slicer'],
  'Leg weave pass': ['weave pass'],
  'Double under pass': ['double underhook|underhooks|unders pass', 'stacking pass'],
  'Toreando pass': ['toreano|torreano|toriando|torreada|toreador|torreador|toreanda|bullfighter'],
  'Guard break': [
    `${BREAK} guard`,
    `${BREAK} ${OWNER} guard`,
    'opening the guard',
    'opening closed guard',
    'opening the closed guard',
  ],
  Takedown: [`${TAKE} ${OBJECT} down`, 'taken down'],
  'Guard pull': [`${PULL} guard|gaurd`, `${PULL} to|into guard`],
  'Double leg': ['power double'],
  'Single leg': ['high|snatch|sweep single', 'head inside|outside single'],
  'Snap down': [`snap|snapped|snapping ${OBJECT} down`, 'snapped down'],
  'Fireman’s carry': ['fireman carry'],
  'Seoi nage': ['seo|seio|soi nage|nagi'],
  'Wrestle-up': ['wrestled|wrestling up'],
  'Mount escape': listEscapePatterns('mount|fullmount'),
  'Side control escape': ['side escape', ...listEscapePatterns('side control|mount')],
  'Back escape': [
    `${ESCAPE} the back`,
    `${ESCAPE} from the back`,
    'back defence|defense',
    'rear mount escape',
    ...listEscapePatterns('backcontrol|backmount|rearmount'),
  ],
  'Bridge and roll': ['umpa|oompa', 'buck|bump and roll'],
  'Hip escape': ['hipped|hipping out', 'hipscape'],
  'North-south escape': [`${ESCAPE} north south`],
  'Turtle escape': [`${ESCAPE} turtle`],
  'Guard recovery': [`${RECOVER} guard`, `${RECOVER} ${OWNER}|a|to guard`, 'guard replacement'],
  Overhook: ['wizzer|whizer'],
  'Russian tie': ['russian 2on1|twoonone|armtie'],
  'Pants grip': ['pant grip'],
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
  'reap|harness|totheback|sideposition|backposition|8020',
  `${GET} ${OWNER} back`,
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
  'bridging|shrimping|body|head|shoulder|chest|partner|working|cover|show|teach|coach|review|try',
  'tried|hit|land|caught|stuck|trap|play|fix|secure|block|prevent|variation|concept|system',
  'tutorial|explain|beginner|basics|fundamental|seminar|warmup|jiujitsu|wrestling|judo',
];

/** An ambiguous spelling needs no context among only these words, as in "Did lockdown today". */
export const FILLER_PATTERNS = [
  'a|an|the|my|some|more|lot|lots|of|on|and|or|then|to|about|all|just|again|how|i|we|do|did|was',
  'is|good|great|nice|new|best|today|tonight|day|night|morning|week|class|lesson|session',
];

/** Phrases that contain a spelling and name no technique. They win as the longer match. */
export const EXCLUDED_PATTERNS = [
  `${PASS} out|away|by|along`,
  `${PASS} ${OWNER}|a test|exam|grading|time`,
  'day|week|month|guest|coaching|free|trial|gym|bus|boarding|time|weeks|months|years pass',
  'sweep|sweeps|swept|sweeping the mat|floor|gym|room|house|garage',
  `${PASS} ${OWNER} lapel|sleeve|collar|belt|gi|hand|wrist|arm`,
  `${OWNER} arm|leg|wrist|ankle|shoulder|body locked`,
  `triangle|triangled|triangling ${OWNER} legs`,
  'over under grip|clinch|position|control|hook|throw',
  'from|to the back of|door|row',
  `${TAKE}|${GET} the back of`,
  `${GET} to the back of`,
  'reap|reaped|reaping the benefit|reward',
  '50 50 chance|odds|split',
  `roll|rolled|rolling|drilled|sparred|trained|partnered|paired|round|rounds with ${FIRST_NAME}`,
  `coach|professor ${FIRST_NAME}`,
  'swept away',
  'clean sweep',
  'mount everest|fuji|rainier|kilimanjaro|vernon|pleasant|sinai',
  'camera|phone|wall|tv|gopro mount',
  'mount|mounted|mounting a|an|any comeback|offence|offense|defence|defense|attack',
  'time|door|picture|photo frame',
  'frame of mind',
  'bridge of',
  'stuck|traffic on the bridge',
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
