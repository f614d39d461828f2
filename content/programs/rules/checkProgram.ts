import type { BuiltInProgram } from '../buildProgram';
import { memberRules } from './memberRules';
import { progressRules } from './progressRules';
import { rangeRules } from './rangeRules';
import { read } from './reading';
import { sessionRules } from './sessionRules';
import { weekRules } from './weekRules';

const RULES = { ...rangeRules, ...sessionRules, ...weekRules, ...progressRules, ...memberRules };

export type RuleName = keyof typeof RULES;
export const RULE_NAMES = Object.keys(RULES) as RuleName[];

export interface Breach {
  programId: string;
  rule: RuleName;
  detail: string;
}

/** The first breach of each rule. The later ones are nearly always the same fault, a week on. */
export function checkProgram(program: BuiltInProgram): Breach[] {
  const reading = read(program);
  return RULE_NAMES.flatMap((rule) => {
    const [detail] = RULES[rule](reading);
    return detail ? [{ programId: program.id, rule, detail }] : [];
  });
}
