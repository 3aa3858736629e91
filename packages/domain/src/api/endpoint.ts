import { z } from 'zod';
import type { Role } from '../people/roles.ts';
import type { Topic } from './topics.ts';

/** One call of the API: the server serves and documents it, and the phone takes its types from it. */
export interface Endpoint<Input extends z.ZodObject = z.ZodObject, Output extends z.ZodType = z.ZodType> {
  method: 'GET' | 'POST' | 'PUT';
  /** Each `:name` is filled from the input. Its other fields travel in a GET's query, or else as JSON. */
  path: string;
  summary: string;
  roles: readonly Role[] | 'public';
  /** What a read shows, or what a write changes. */
  topics: readonly Topic[];
  /** Makes the body the bytes of the input's `file`. Its other fields then travel in the query. */
  maxFileBytes?: number;
  input: Input;
  output: Output;
}

/** What a caller sends. */
export type RequestOf<Declared extends Endpoint> = z.input<Declared['input']>;
/** What the server's handler receives, once it is validated. */
export type InputOf<Declared extends Endpoint> = z.output<Declared['input']>;
export type OutputOf<Declared extends Endpoint> = z.output<Declared['output']>;

export function endpoint<Input extends z.ZodObject, Output extends z.ZodType>(
  declaration: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return declaration;
}

export function mayCall(role: Role, { roles }: Endpoint): boolean {
  return roles === 'public' || roles.includes(role);
}

/** The body of every reply whose status is 400 or above. */
export const errorBody = z.object({
  code: z.string(),
  /** A sentence for the person, in the language that the request asked for. */
  message: z.string(),
  /** The same, for each field at fault. */
  fields: z.record(z.string(), z.string()).optional(),
});
export type ErrorBody = z.infer<typeof errorBody>;
