import { phrase, type Phrase } from '@smart-community/core/phrase';

export const CONVENTIONS = phrase('Conventions', '邻里公约');
export const ALL_VERSIONS = phrase('All versions', '全部版本');
export const ACKNOWLEDGED = phrase('Acknowledged', '已确认');
export const NONE_YET = phrase('No conventions yet', '暂无公约');

export const versionName = (version: number): Phrase => phrase(`Version ${version}`, `第 ${version} 版`);
