import { z } from 'zod';

export const problemSchema = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
});
/** A refusal, worded for a player. `field` is a dotted path such as `players.1.points`. */
export type Problem = z.infer<typeof problemSchema>;

export type Checked<T> = { ok: true; value: T } | { ok: false; problems: [Problem, ...Problem[]] };

const TYPE_WORDS: Record<string, string> = {
  int: 'a whole number',
  number: 'a number',
  string: 'text',
  boolean: 'true or false',
  array: 'a list',
  object: 'a JSON object',
};

function fault(issue: z.core.$ZodRawIssue): string {
  if (issue.input === undefined) return 'is missing';
  switch (issue.code) {
    case 'invalid_type':
      return `must be ${TYPE_WORDS[issue.expected] ?? issue.expected}`;
    case 'invalid_value':
      return `must be one of: ${issue.values.join(', ')}`;
    case 'too_big':
      return `must be at most ${issue.maximum}${unitOf(issue.origin)}`;
    case 'too_small':
      return issue.origin !== 'number' && issue.minimum === 1
        ? 'cannot be empty'
        : `must be at least ${issue.minimum}${unitOf(issue.origin)}`;
    case 'invalid_format':
      if (issue.format === 'guid') return 'must be a UUID';
      return issue.format === 'datetime' ? 'must be an ISO 8601 time with a zone' : 'is not valid';
    case 'custom':
      return String(issue.params?.fault ?? 'is not valid');
    default:
      return 'is not valid';
  }
}

function unitOf(origin: string): string {
  if (origin === 'string') return ' characters';
  return origin === 'array' ? ' items' : '';
}

function wordIssue(issue: z.core.$ZodRawIssue): string {
  const key = issue.path?.filter((part) => typeof part === 'string').at(-1) ?? 'the request';
  // "teamAScore" reads "team A score". Settings such as PORT are left as they are.
  const spaced = /[a-z]/.test(key) ? key.replace(/\B(?=[A-Z])/g, ' ') : key;
  const sentence = spaced.replace(/ [A-Z][a-z]/g, (word) => word.toLowerCase());
  return `${sentence.charAt(0).toUpperCase()}${sentence.slice(1)} ${fault(issue)}.`;
}

/** Parses a value, wording each fault so that it names its cause. Forms and routes share it. */
export function check<S extends z.ZodType>(schema: S, value: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(value, { error: wordIssue });
  if (result.success) return { ok: true, value: result.data };
  const problems = result.error.issues.map(({ path, message }) => ({
    code: 'invalid',
    message,
    field: path.join('.') || undefined,
  }));
  return { ok: false, problems: problems as [Problem, ...Problem[]] };
}
