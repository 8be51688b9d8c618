import { phrase } from '@smart-community/core/phrase';
import { onDemand } from '../../components/on-demand';
import type { AppFeature } from '../../navigation/types';

declare module '../../navigation/types' {
  interface Screens {
    /** The version in force. */
    Conventions: undefined;
    ConventionVersions: undefined;
    Convention: { id: string };
    /** Starts from the version in force. */
    ConventionEditor: undefined;
  }
}

const entry = { label: phrase('Conventions', '邻里公约'), icon: 'gavel' } as const;

export const conventions: AppFeature = {
  screens: {
    Conventions: onDemand(() => import('./CurrentConventionPage')),
    ConventionVersions: onDemand(() => import('./VersionsPage')),
    Convention: onDemand(() => import('./ConventionPage')),
    ConventionEditor: onDemand(() => import('./ConventionEditorPage')),
  },
  homeTiles: [{ ...entry, screen: 'Conventions', tone: 'neutral', access: 'member', order: 54 }],
  manageRows: [
    { ...entry, screen: 'ConventionVersions', access: 'content.manage', order: 91, group: 'life' },
  ],
};
