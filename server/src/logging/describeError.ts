export interface ErrorDescription {
  type: string;
  code?: string;
  frames: string[];
  cause?: ErrorDescription;
}

/**
 * An error's kind and origin, without its message or its other properties: pg, Knex, axios and
 * nodemailer all quote there the values they were given.
 */
export function describeError(error: unknown): ErrorDescription {
  const { constructor, code, message, stack, cause } = Object(error) as NodeJS.ErrnoException;
  const messageLines = new Set(String(message).split('\n'));
  return {
    type: constructor.name,
    code,
    frames: String(stack)
      .split('\n')
      .filter(line => line.startsWith('    at ') && !messageLines.has(line))
      .map(line => line.trim()),
    cause: cause ? describeError(cause) : undefined,
  };
}
