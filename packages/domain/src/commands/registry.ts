import type * as z from 'zod';
import { CASH_COMMANDS } from '../cash/cash-commands';
import { addCoverage } from '../coverage/add-coverage';
import { removeCoverage } from '../coverage/remove-coverage';
import { DELIVERY_COMMANDS } from '../delivery/delivery-commands';
import { MANIFEST_COMMANDS } from '../manifests/manifest-commands';
import { PICKUP_COMMANDS } from '../pickups/pickup-commands';
import { PRINT_COMMANDS } from '../printing/print-commands';
import { RECEIPT_COMMANDS } from '../receipts/receipt-commands';
import { REMARK_COMMANDS } from '../remarks/remark-commands';
import { retireTariff } from '../tariffs/retire-tariff';
import { setTariff } from '../tariffs/set-tariff';
import { setLanguage } from '../users/set-language';
import type { CommandDefinition } from './command';

/** Command names are stored in outboxes, so a released name never changes. */
export const COMMANDS = {
  ...RECEIPT_COMMANDS,
  ...MANIFEST_COMMANDS,
  ...DELIVERY_COMMANDS,
  ...PICKUP_COMMANDS,
  ...REMARK_COMMANDS,
  ...CASH_COMMANDS,
  ...PRINT_COMMANDS,
  'tariff.set': setTariff,
  'tariff.retire': retireTariff,
  'coverage.add': addCoverage,
  'coverage.remove': removeCoverage,
  'user.setLanguage': setLanguage,
};

export type CommandName = keyof typeof COMMANDS;
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['schema']>;
export type ParsedInput<Name extends CommandName> = z.output<(typeof COMMANDS)[Name]['schema']>;

/** A command name with an input of the matching type. */
export type CommandRequest = {
  [Name in CommandName]: { name: Name; input: CommandInput<Name> };
}[CommandName];

const DEFINITIONS: ReadonlyMap<string, CommandDefinition> = new Map(Object.entries(COMMANDS));

export function findCommandDefinition(name: string): CommandDefinition | undefined {
  return DEFINITIONS.get(name);
}
