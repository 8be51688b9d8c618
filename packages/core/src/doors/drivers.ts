import { z } from 'zod';
import { phrase, type Phrase } from '../phrase';

export const deviceSettingsSchema = z.record(
  z.string().max(40),
  z.union([z.string().max(200), z.number(), z.boolean()]),
);
/** How a gateway reaches one door's controller. Which fields apply depends on the brand. */
export type DeviceSettings = z.output<typeof deviceSettingsSchema>;

export interface Brand {
  name: Phrase;
  settings: z.ZodType<DeviceSettings>;
  /** Settings that the API accepts and never sends back. */
  secrets: string[];
  /** Equal for two doors wired to one relay, so that a second door is no way round the first one's rules. */
  relayOf(settings: DeviceSettings, doorId: string): string;
}

export const SIMULATED = 'simulated';

/** The controllers that a gateway can drive, by driver name. */
export const brands: Record<string, Brand> = {
  [SIMULATED]: {
    name: phrase('Simulated controller', '模拟控制器'),
    settings: z.object({}),
    secrets: [],
    relayOf: (_settings, doorId) => doorId,
  },
};
