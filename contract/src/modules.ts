import * as z from 'zod';

export const modulesSchema = z.object({
  calendar: z.boolean(),
  serve: z.boolean(),
  checkin: z.boolean(),
  campaigns: z.boolean(),
  points: z.boolean(),
  liturgy: z.boolean(),
});
export type Modules = z.output<typeof modulesSchema>;
export type ModuleName = keyof Modules;

export const DEFAULT_MODULES: Modules = {
  calendar: true,
  serve: true,
  checkin: true,
  campaigns: true,
  points: true,
  liturgy: true,
};

export function isModuleEnabled(modules: Modules, moduleName: ModuleName): boolean {
  return modules[moduleName] && (moduleName !== 'checkin' || modules.serve);
}
