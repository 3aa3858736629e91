import pg from 'pg';

/** For a `.catch`: turns the breach of a named constraint into the refusal that explains it. */
export function onViolation(constraint: string, explanation: Error): (error: unknown) => never {
  return (error) => {
    throw error instanceof pg.DatabaseError && error.constraint === constraint ? explanation : error;
  };
}
