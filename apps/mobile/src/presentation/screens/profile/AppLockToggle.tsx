import { phrase } from '@smart-community/core/phrase';
import { useEffect, useState, type ReactElement } from 'react';
import { changeSettings, useSettings } from '../../../data/settings';
import { hasBiometrics, prepareLock, proveOwner } from '../../../infrastructure/biometrics';
import { Toggle } from '../../components/Inputs';
import { Panel } from '../../components/Layout';
import { useSay } from '../../hooks/appearance';
import { showToast } from '../../stores/feedback';
import { unlockPrompt, useLock } from './AppLock';

/** Shown only on a phone that can recognise its owner. */
export function AppLockToggle(): ReactElement | null {
  const hasLock = useSettings(settings => settings.hasAppLock ?? false);
  const title = useSay()(unlockPrompt);
  const [isPossible, setPossible] = useState(false);
  useEffect(() => void hasBiometrics().then(setPossible), []);
  async function change(hasAppLock: boolean): Promise<void> {
    if (!(await (hasAppLock ? prepareLock(title) : proveOwner(title))))
      return showToast(phrase('Not recognised, so nothing changed', '未通过验证，设置未更改'), 'bad');
    useLock.setState({ isProved: true });
    changeSettings({ hasAppLock });
  }
  if (!isPossible && !hasLock) return null;
  return (
    <Panel>
      <Toggle
        label={phrase('Lock with fingerprint or face', '指纹或面容锁')}
        detail={phrase('Asked for at the start, and after a minute away.', '启动时及离开一分钟后需要验证。')}
        value={hasLock}
        onChange={change}
      />
    </Panel>
  );
}
