// Phrases that several event definitions share.
export const CYANOTIC = 'blue|bluish|dusky|cyanosed|cyanotic|grey|gray|purple';
export const SWEATY = 'diaphoretic|diaphoresis|sweaty|sweating|clammy';
export const SUSPECTED = '?|query|possible|probable|potential|likely|suspect|suspected';
export const ENLARGING = 'expanding|enlarging|growing|ballooning, getting|got bigger|larger';
export const LATER_DAY = 'day 2|3|4|5|6|7|8|9|10';
export const WORKUP = 'workup|w/u|eval|evaluation';
export const ROUTINE_PROTOCOL = 'protocol $, protocol on|ordered|continued|continues|maintained';
export const SUMMONED = `called|calling|paged|bleeped|activated|summoned|attended|attending,
  arrived|here, at|to the? bedside, en route, on the|their way, put out`;

const ADMINISTERED = `given|gave|giving|administered|pushed|pushing|received|required|requiring,
  started|starting|commenced|hung|running|repeated, x #, needed a|another|# dose|doses,
  responded|responding to, woke up? after|with`;

/** Returns the pair for a rescue drug that was given. */
export function createDrugPair(drugs) {
  return { subjects: drugs, predicates: ADMINISTERED };
}
