import type { Format } from '../../api/games';
import type { InsightParts } from '../../api/insights';
import { CLOSE_MARGIN, type Facts, type StatName, STATS } from './facts';

const NOTABLE_SWING = 2;
const NOTABLE_RUN = 3;
const UNDERDOG_PERCENT = 42;

function counted(value: number, stat: StatName): string {
  return `${value} ${value === 1 ? stat.slice(0, -1) : stat}`;
}

interface Swing {
  stat: StatName;
  value: number;
  average: number;
}

/** Stats that were well off the player's own average, the furthest first. */
function swings(facts: Facts): Swing[] {
  const size = ({ value, average }: Swing): number => Math.abs(value - average) / (average + 1);
  return STATS.flatMap((stat): Swing[] => {
    const [value, average] = [facts[stat], facts.earlierAverages[stat]];
    if (value === null || average === null) return [];
    return Math.abs(value - average) >= NOTABLE_SWING ? [{ stat, value, average }] : [];
  }).sort((a, b) => size(b) - size(a));
}

function result({
  won,
  scoreFor,
  scoreAgainst,
  margin,
  format,
  winChancePercent: chance,
}: Facts): string {
  const game = `this ${format === 'pickup' ? 'pickup game' : format} ${scoreFor}–${scoreAgainst}`;
  const opening = `You ${won ? 'won' : 'lost'} ${game}`;
  if (chance !== null && chance <= UNDERDOG_PERCENT)
    return `${opening}, ${won ? 'an upset' : 'as the underdog'}: the ratings put your odds at ${chance}%.`;
  if (chance !== null && !won && chance >= 100 - UNDERDOG_PERCENT)
    return `${opening}, though the ratings put your odds at ${chance}%.`;
  return margin <= CLOSE_MARGIN
    ? `${opening}, with only ${margin} in it.`
    : `${opening}, a margin of ${margin}.`;
}

function performance(facts: Facts): string | undefined {
  const [swing] = swings(facts);
  if (swing) {
    const { stat, value, average } = swing;
    const direction = value > average ? 'up' : 'down';
    return `You had ${counted(value, stat)}, ${direction} from a recent average of ${average} in ${facts.format}.`;
  }
  if (facts.points && facts.percentOfSideScore !== null)
    return `Your ${counted(facts.points, 'points')} made up ${facts.percentOfSideScore}% of your side’s score.`;
  const extras = (['assists', 'rebounds'] as const).flatMap((stat) => {
    const value = facts[stat];
    return value ? counted(value, stat) : [];
  });
  return extras.length > 0 ? `You added ${extras.join(' and ')}.` : undefined;
}

function form({ won, recent }: Facts): string {
  const { games, wins, sameResultInARow: run, oppositeRunEnded: ended } = recent;
  if (games === 1) return 'It is the first game on your record, and the mark to beat.';
  // A run that fills the look-back may be longer than it shows, so only its record is told.
  if (run >= NOTABLE_RUN && run < games)
    return `That is ${run} ${won ? 'wins' : 'losses'} in a row.`;
  if (ended >= NOTABLE_RUN && ended + 1 < games)
    return `It ends a run of ${ended} ${won ? 'losses' : 'wins'}.`;
  return `You have won ${wins} of your last ${games}.`;
}

const DRILLS: Record<StatName, string> = {
  points:
    'Your scoring dipped. Warm up from close in, and get to the rim before you settle for jumpers.',
  assists: 'Your assists dipped. Drive to draw the help defender, then look for whoever they left.',
  rebounds:
    'Your rebounding dipped. Find a body and box out as the shot goes up, then go for the ball.',
};

function skill(facts: Facts): string {
  const { won, margin, format, assists, rebounds, percentOfSideScore: share } = facts;
  const dip = swings(facts).find(({ value, average }) => value < average);
  if (dip) return DRILLS[dip.stat];
  if (margin <= CLOSE_MARGIN)
    return 'This came down to the last possessions. Rehearse a go-to move while tired, so it is there at game point.';
  if (share !== null && share >= 50 && assists !== null && assists <= 1)
    return 'You carried the scoring, so help defence will come. Practise the kick-out pass from a drive.';
  if (rebounds !== null && rebounds <= 1)
    return 'Few rebounds came your way. Box out on every shot to win extra possessions.';
  if (!won)
    return format === '1v1'
      ? 'Start with stops: give a step, stay down on fakes, and force the weak hand.'
      : 'Start with stops: get back first after a miss, and call out every screen.';
  return format === '1v1'
    ? 'You had room to spare. Use the next lead to work on finishing with your weak hand.'
    : 'You had room to spare. Use the next lead to work on cutting and screening off the ball.';
}

const FORMAT_PITCH: Record<Format, string> = {
  '1v1': 'Try a 1v1 next: with no help behind you, it shows what your defence is worth.',
  '3v3': 'Try a 3v3 next: it adds screens and passing while you still get plenty of the ball.',
  '5v5': 'Try a 5v5 next: the full court tests your spacing and your legs.',
  pickup: 'Try an open pickup game next: unfamiliar teammates make you read the floor.',
};

function variety({ recent: { games, gamesAtThisCourt, formatsNotPlayed } }: Facts): string {
  const [format] = formatsNotPlayed;
  // With both to suggest, alternate, so that a day of games does not repeat one line.
  if (games >= NOTABLE_RUN && gamesAtThisCourt === games && (!format || games % 2 === 0))
    return `Your last ${games} games were all at this court. Another one brings different rims and new opponents.`;
  return format
    ? FORMAT_PITCH[format]
    : 'You have played every format lately. Next, challenge someone you have never faced.';
}

/** The built-in writer. Every number in its text is one of the facts. */
export function writeInsight(facts: Facts): InsightParts {
  return {
    summary: [result(facts), performance(facts), form(facts)].filter(Boolean).join(' '),
    skill: skill(facts),
    variety: variety(facts),
  };
}
