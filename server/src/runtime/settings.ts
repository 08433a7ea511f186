import { z } from 'zod';

export type Env = Readonly<Record<string, string | undefined>>;

export class SettingsError extends Error {}

/** Declares settings by their variable names. The reader throws naming each bad one. */
export function defineSettings<Shape extends z.ZodRawShape>(shape: Shape) {
  const schema = z.object(shape);
  const parsed = new WeakMap<Env, z.output<typeof schema>>();
  return (env: Env): z.output<typeof schema> => {
    const known = parsed.get(env);
    if (known) return known;
    const given = Object.fromEntries(Object.entries(env).filter(([, value]) => value));
    const result = schema.safeParse(given);
    if (!result.success) {
      const problems = result.error.issues.map(({ path, message }) =>
        given[String(path[0])]
          ? `The setting ${path.join('.')} is not valid: ${message}`
          : `The setting ${String(path[0])} is missing. See .env.example.`,
      );
      throw new SettingsError(problems.join('\n'));
    }
    parsed.set(env, result.data);
    return result.data;
  };
}

export const commaList = z.string().transform((text) => text.split(/[\s,]+/).filter(Boolean));
