import {
  displayNameSchema,
  emailSchema,
  idSchema,
  parishProfileSchema,
  parseCoordinate,
} from '@lucerna/contract';
import { Command } from 'commander';
import { eq } from 'drizzle-orm';
import * as z from 'zod';

import { createUser, findUserId } from '../api/accounts/accounts';
import { createPasswordLink } from '../api/auth/password-links';
import { enrollAdmin } from '../api/parishes/memberships';
import { createParish } from '../api/parishes/parish-profile';
import { parishes } from '../database/schema/parishes';
import { runTransaction } from '../database/transaction';
import { OperatorError } from '../operator-error';
import { type CommandContext, parseOptions, runCommand } from './command-context';

/** Prints the lines that `command` returns, after its transaction has committed. */
async function printCommandResult(
  command: (transaction: CommandContext) => Promise<string[]>,
): Promise<void> {
  console.log((await runCommand((context) => runTransaction(context, command))).join('\n'));
}

async function requireUserId(context: CommandContext, email: string): Promise<string> {
  const userId = await findUserId(context, email);
  if (!userId) throw new OperatorError(`--email: no account has the address ${email}`);
  return userId;
}

async function formatPasswordLink(context: CommandContext, userId: string): Promise<string> {
  return `Password link (single use, valid for 24 hours): ${(await createPasswordLink(context, userId)).url}`;
}

const createParishSchema = parishProfileSchema.extend({
  adminEmail: emailSchema,
  adminName: displayNameSchema,
  existingAccount: z.boolean().optional(),
});

const createParishCommand = new Command('create-parish')
  .description('create a parish with all modules on, and its first administrator')
  .requiredOption('--name <name>')
  .requiredOption('--city <city>')
  .requiredOption('--time-zone <zone>', 'IANA name, such as America/New_York')
  .requiredOption('--admin-email <email>')
  .option('--admin-name <name>', 'name of a new account', 'Parish office')
  .option('--lat <degrees>', 'latitude, for "Near me"', parseCoordinate)
  .option('--lng <degrees>', 'longitude, for "Near me"', parseCoordinate)
  .option('--existing-account', 'accept an account that already has --admin-email')
  .action((options: unknown) => {
    const { adminEmail, adminName, existingAccount, ...profile } = parseOptions(createParishSchema, options);
    return printCommandResult(async (transaction) => {
      const existingId = await findUserId(transaction, adminEmail);
      if (existingId && !existingAccount) {
        throw new OperatorError(
          `--admin-email: an account with ${adminEmail} exists. Addresses are unverified; confirm its owner, then add --existing-account`,
        );
      }
      const adminId =
        existingId ??
        (await createUser(transaction, { email: adminEmail, displayName: adminName, passwordHash: null }));
      return [
        `Parish id: ${await createParish(transaction, profile, adminId)}`,
        await formatPasswordLink(transaction, adminId),
      ];
    });
  });

const listParishesCommand = new Command('list-parishes')
  .description('print the id, name and city of every parish')
  .action(() =>
    printCommandResult(async ({ database }) => {
      const rows = await database.select().from(parishes).orderBy(parishes.searchText);
      return rows.map(({ id, name, city }) => `${id}\t${name}\t${city}`);
    }),
  );

const grantAdminCommand = new Command('grant-admin')
  .description('make an existing account a member and an administrator of a parish')
  .requiredOption('--parish-id <id>', 'as printed by list-parishes')
  .requiredOption('--email <email>')
  .action((options: unknown) => {
    const { parishId, email } = parseOptions(z.object({ parishId: idSchema, email: emailSchema }), options);
    return printCommandResult(async (transaction) => {
      const [parish] = await transaction.database.select().from(parishes).where(eq(parishes.id, parishId));
      if (!parish) throw new OperatorError(`--parish-id: no parish has the id ${parishId}`);
      await enrollAdmin(transaction, parishId, await requireUserId(transaction, email));
      return [`${email} is an administrator of ${parish.name}`];
    });
  });

const resetPasswordCommand = new Command('reset-password')
  .description('print a password link for any account')
  .requiredOption('--email <email>')
  .action((options: unknown) => {
    const { email } = parseOptions(z.object({ email: emailSchema }), options);
    return printCommandResult(async (transaction) => [
      await formatPasswordLink(transaction, await requireUserId(transaction, email)),
    ]);
  });

export const accountCommands = [
  createParishCommand,
  listParishesCommand,
  grantAdminCommand,
  resetPasswordCommand,
];
