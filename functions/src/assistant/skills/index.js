import { sayIfMissing, viewMarket } from '../marketView.js';
import { worded } from '../wording.js';
import { alert, cardSkills } from './cards.js';
import { cycle, fees, pastHalving } from './cycles.js';
import { figure } from './figure.js';
import { pastPrice, pastPurchase, pastRegularBuying } from './history.js';
import { holders } from './holders.js';
import { event, news, story, whyMoved } from './news.js';
import { chart, returns } from './returns.js';
import { sumSkills } from './sums.js';
import { course, lesson, reply, situation, topic, versus } from './written.js';

/**
 * A skill has a `name`, zod `args` and `run(args, market)`, which resolves to a result with `say`,
 * its text at each level. With a `description` it is also a tool for a model. `inputs` lists the
 * amounts that it takes, `missing(args)` names one that it lacks, and `knows(args)` checks an id.
 * One that `isFree` takes no message and needs no model.
 */
export const SKILLS = [
  ...[topic, situation, reply, versus, lesson, course],
  ...[figure, cycle, fees, holders],
  ...[chart, returns, pastPrice, pastHalving],
  ...[news, whyMoved, story, event],
  ...[pastPurchase, pastRegularBuying, ...sumSkills],
  ...[alert, ...cardSkills],
];

const byName = new Map(SKILLS.map((skill) => [skill.name, skill]));

export const findSkill = (name) => byName.get(name);

/** A reading's result, with a sentence in `caveats` for each stale or unconverted figure that it used. */
export async function runSkill({ skill: name, args, currency }, setting) {
  const skill = findSkill(name);
  const market = await viewMarket(setting, currency ?? setting.currency);
  const work = async () => {
    if (skill.knows?.(args) === false) return worded('app.unknown');
    // Falling back on dollars is fine for a figure, but would turn 5,000 yen into $5,000.
    if (skill.missing) market.requireRate();
    return skill.run(args, market);
  };
  return { ...(await work().catch(sayIfMissing)), caveats: [...market.caveats] };
}
