import { formatRecordKey } from '../records/record-types';
import type { ParsedCommand } from './execution';

/** The record keys that decide which commands may overtake one another. */
export interface Dependencies {
  subjectKeys: string[];
  /** The records without which the command cannot be applied. */
  requiredKeys: string[];
}

export function getDependencies({ definition, envelope: { input } }: ParsedCommand): Dependencies {
  const subjects = definition.listSubjects(input);
  const [mainSubject, ...otherSubjects] = subjects;
  const requiredSubjects = [
    ...(definition.operation === 'create' ? [] : [mainSubject]),
    ...(definition.skipsParcels || definition.isKeptWithoutSubjects ? [] : otherSubjects),
  ];
  const prerequisites = definition.listPrerequisites?.(input) ?? [];
  return {
    subjectKeys: subjects.map(formatRecordKey),
    requiredKeys: [...requiredSubjects, ...prerequisites].map(formatRecordKey),
  };
}

export function dependsOnAny(
  { subjectKeys, requiredKeys }: Dependencies,
  recordKeys: ReadonlySet<string>,
): boolean {
  return [...subjectKeys, ...requiredKeys].some((key) => recordKeys.has(key));
}
