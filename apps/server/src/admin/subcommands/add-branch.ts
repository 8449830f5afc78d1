import { TIME_ZONES, type TimeZone } from '@courier/domain/time/branch-time';
import { Option, type Command } from 'commander';
import { createBranch } from '../../branches/create-branch';
import { findRecord } from '../../records/read-records';
import { resolveCityName } from '../resolve-options';
import { runAction } from '../run-action';

interface Options {
  code: string;
  name: string;
  city: string;
  timeZone: TimeZone;
}

export function defineAddBranch(program: Command): void {
  program
    .command('add-branch')
    .description('add a branch, which delivers to its own city')
    .requiredOption('--code <code>', 'the 3 letters in its receipt numbers, such as BDO')
    .requiredOption('--name <name>', 'the name that staff and customers see')
    .requiredOption('--city <city>', 'its kota or kabupaten, such as "Kota Bandung"')
    .addOption(
      new Option('--time-zone <zone>', 'its time zone').choices(TIME_ZONES).makeOptionMandatory(),
    )
    .action((options: Options) =>
      runAction(async (context) => {
        const city = resolveCityName(options.city);
        const branch = await createBranch(context, { ...options, city });
        const coverage = await findRecord(context.database, 'coverage', 'id', city);
        const summary = `Added branch ${branch.code} in ${city}.`;
        return coverage?.branchId === branch.id
          ? summary
          : `${summary} Another branch delivers there; move-city changes that.`;
      }),
    );
}
