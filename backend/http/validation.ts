import { describeIssues } from '@tarnway/core/validation/parse-input';
import type { FastifyInstance, FastifyTypeProvider } from 'fastify';
import * as v from 'valibot';

/** Gives each handler the types of its request and response schemas. */
export interface SchemaTypeProvider extends FastifyTypeProvider {
  validator: this['schema'] extends v.GenericSchema ? v.InferOutput<this['schema']> : unknown;
  serializer: this['schema'] extends v.GenericSchema ? v.InferInput<this['schema']> : unknown;
}

function parseRequestPart(schema: v.GenericSchema, data: unknown) {
  const { output, issues } = v.safeParse(schema, data, { abortPipeEarly: true });
  return issues ? { error: new Error(`invalid ${describeIssues(issues)}`) } : { value: output };
}

/** Drops every field that `schema` does not name. */
function serializeResponse(schema: v.GenericSchema, data: unknown): string {
  return JSON.stringify(v.parse(schema, data));
}

export function setSchemaCompilers(app: FastifyInstance): void {
  app.setValidatorCompiler<v.GenericSchema>((route) => (data) => parseRequestPart(route.schema, data));
  app.setSerializerCompiler<v.GenericSchema>((route) => (data) => serializeResponse(route.schema, data));
}
