import { phrase } from '@smart-community/core/phrase';
import type { ReactElement } from 'react';
import { changeSettings, useSettings } from '../../../data/settings';
import { Labelled } from '../../components/forms/Fields';
import { Panel } from '../../components/Layout';
import { Page } from '../../components/Page';
import { optionsOf, Pills } from '../../components/Pills';

const languages = optionsOf({ zh: '简体中文', en: 'English' });
const themes = optionsOf({
  system: phrase('System', '跟随系统'),
  light: phrase('Light', '浅色'),
  dark: phrase('Dark', '深色'),
});
const textScales = [1, 1.25, 1.5, 2].map(value => ({ value, label: `${value * 100}%` }));

export default function AppearancePage(): ReactElement {
  const settings = useSettings();
  return (
    <Page title={phrase('Language and appearance', '语言与外观')}>
      <Panel>
        <Labelled label={phrase('Language', '语言')}>
          <Pills
            options={languages}
            value={settings.language}
            onChange={language => changeSettings({ language })}
          />
        </Labelled>
        <Labelled label={phrase('Theme', '主题')}>
          <Pills options={themes} value={settings.theme} onChange={theme => changeSettings({ theme })} />
        </Labelled>
        <Labelled label={phrase('Text size', '字号')}>
          <Pills
            options={textScales}
            value={settings.textScale}
            onChange={textScale => changeSettings({ textScale })}
          />
        </Labelled>
      </Panel>
    </Page>
  );
}
