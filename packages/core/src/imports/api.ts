import { z } from 'zod';
import { Problem, problem } from '../api/problem';
import { route, type Route } from '../api/route';
import type { Permission } from '../people/permissions';
import { phrase } from '../phrase';

export const importLimits = {
  bytes: 10 * 1024 * 1024,
  unpackedBytes: 64 * 1024 * 1024,
  rows: 50_000,
  columns: 200,
  /** Errors past this many are only counted. */
  errors: 200,
};

const importReportSchema = z.object({
  created: z.number(),
  updated: z.number(),
  unchanged: z.number(),
  /** `row` is the number that the spreadsheet shows. */
  errors: z.array(z.object({ row: z.number(), message: z.string() })),
  moreErrors: z.number().optional(),
  /** Only in a dry run. */
  preview: z
    .object({ rows: z.array(z.string()), used: z.array(z.string()), ignored: z.array(z.string()) })
    .optional(),
});
export type ImportReport = z.output<typeof importReportSchema>;

export interface ImportProgress {
  path: string;
  step: 'checking' | 'saving';
  done: number;
  total: number;
}

declare module '../live-events' {
  interface LiveEvents {
    'import:progress': ImportProgress;
  }
}

const importQuery = z.object({ dryRun: z.stringbool().default(false) });

export interface ImportRoute extends Route {
  path: `/imports/${string}`;
  access: Permission;
  query: typeof importQuery;
  uploadLimit: number;
  reply: typeof importReportSchema;
}

export function importRoute(kind: string, access: Permission): ImportRoute {
  return {
    method: 'POST',
    path: `/imports/${kind}`,
    summary: `Import ${kind} from an xlsx or CSV file. With any error nothing is written`,
    access,
    query: importQuery,
    uploadLimit: importLimits.bytes,
    reply: importReportSchema,
    unaudited: true,
  };
}

export type TemplateRoute = Route & { path: `/imports/${string}`; access: Permission; reply: 'file' };

export function templateRouteOf({ path, access }: ImportRoute): TemplateRoute {
  return route({
    method: 'GET',
    path: `${path}/template`,
    summary: 'An xlsx file with the headings, to fill in',
    access,
    reply: 'file',
  });
}

export const importApi = {
  units: importRoute('units', 'units.manage'),
  residents: importRoute('residents', 'people.manage'),
};

export const importProblems = {
  unreadable: problem(
    400,
    'unreadable_file',
    'That file is damaged, or is not a spreadsheet. Save it as xlsx or CSV',
    '文件已损坏或不是表格，请另存为 xlsx 或 CSV',
  ),
  oldOrLocked: problem(
    400,
    'unreadable_file',
    'That is an old .xls file, or has a password. Save it as xlsx or CSV with no password',
    '文件是旧版 .xls 或设有密码，请另存为不带密码的 xlsx 或 CSV',
  ),
  unpacksTooLarge: problem(
    413,
    'too_large',
    'That workbook unpacks to more than 64 MB. Copy the rows into a new one',
    '工作簿解压后超过 64 MB，请将数据复制到新的工作簿',
  ),
  tooManyColumns: problem(
    413,
    'too_many_columns',
    `That file has more than ${importLimits.columns} columns`,
    `文件超过 ${importLimits.columns} 列`,
  ),
  tooManyRows: (limit: number): Problem =>
    new Problem(
      413,
      'too_many_rows',
      phrase(`That file has more than ${limit} rows. Split it`, `文件超过 ${limit} 行，请拆分后导入`),
    ),
  busy: problem(
    409,
    'import_running',
    'Too many imports are running. Try again in a moment',
    '正在进行的导入过多，请稍后重试',
  ),
};
