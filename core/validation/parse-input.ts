import * as v from 'valibot';

/** Names each invalid field and its problem, on one line. */
export function describeIssues(issues: readonly v.GenericIssue[]): string {
  return issues.map((issue) => `${v.getDotPath(issue) ?? 'value'} (${issue.message})`).join(', ');
}

/** Like `v.parse`, whose error does not name the invalid fields. This one lists them after `messagePrefix`. */
export function parseInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown, messagePrefix: string) {
  const result = v.safeParse(schema, input, { abortPipeEarly: true });
  if (!result.success) throw new Error(`${messagePrefix} ${describeIssues(result.issues)}`);
  return result.output;
}
