import * as z from 'zod';
import { line } from '../text-schema';

export const MIN_PASSWORD_LENGTH = 8;
export const CODE_MINUTES = 10;

export const emailSchema = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254, 'This address is too long.')
  .pipe(z.email('Enter an e-mail address, like name@example.com.'));

/** A password as typed at sign-in. It is never trimmed or altered. */
export const passwordSchema = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(128, 'Use at most 128 characters.');

export const newPasswordSchema = passwordSchema.min(
  MIN_PASSWORD_LENGTH,
  `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
);

export const codeSchema = z
  .string('Enter the code from the e-mail.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6,12}$/, 'Enter the digits from the e-mail.');

const soundsLikeStaff = (name: string): boolean =>
  /curator|admin|moderator/i.test(name.replace(/badminton|padmini/gi, ''));

// Latin letters only, so that nobody can pass for someone else with look-alike characters.
export const nicknameSchema = line(20)
  // An iPhone's keyboard types the curly apostrophe.
  .overwrite((name) => name.replace(/’/g, "'"))
  .min(3, 'Use 3 to 20 characters.')
  .regex(/^[A-Za-z0-9][A-Za-z0-9 ._'-]*$/, 'Use letters A to Z, digits, spaces and . _ -')
  .refine((name) => !soundsLikeStaff(name), 'This could be mistaken for staff.');

export const memberSchema = z.object({
  id: z.uuid(),
  /** Null until the member has accepted the rules and chosen one. */
  nickname: z.string().nullable(),
  isCurator: z.boolean(),
  isSuspended: z.boolean(),
});

export type Member = z.infer<typeof memberSchema>;

/** What an e-mailed code is for. The password is set only once the code proves the address. */
export const codeIntentSchema = z.discriminatedUnion('purpose', [
  z.object({ purpose: z.literal('sign_in'), email: emailSchema }),
  z.object({
    purpose: z.enum(['sign_up', 'reset']),
    email: emailSchema,
    password: newPasswordSchema,
  }),
]);

export type CodeIntent = z.infer<typeof codeIntentSchema>;
export type CodePurpose = CodeIntent['purpose'];

export const passwordChangeSchema = z.object({
  currentPassword: passwordSchema,
  password: newPasswordSchema,
});

export const nicknameChoiceSchema = z.object({
  nickname: nicknameSchema,
  acceptsRules: z.boolean().refine(Boolean, 'Accept the community rules to continue.'),
});
