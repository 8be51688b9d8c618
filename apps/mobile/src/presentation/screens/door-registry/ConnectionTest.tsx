import { doorContactNames, troubleAdvice } from '@smart-community/core/doors/health';
import { doorHealthApi, type Finding } from '@smart-community/core/doors/health-api';
import { joinPhrases, phrase } from '@smart-community/core/phrase';
import { useState, type ReactElement } from 'react';
import { call } from '../../../data/api';
import { wordsFor } from '../../../domain/failure';
import { ActionButton } from '../../components/Buttons';
import { Stack } from '../../components/Layout';
import { Callout } from '../../components/Tag';
import type { Tone } from '../../constants/theme';
import { useAction } from '../../hooks/action';
import type { Wording } from '../../hooks/appearance';
import type { DoorValues } from './AudienceFields';

interface Verdict {
  tone: Tone;
  words: Wording;
}

interface ConnectionTestProps {
  doorId: string | undefined;
  controller: Pick<DoorValues, 'driver' | 'gatewayId' | 'settings'>;
  /** Marks the fields that are wrong. */
  isValid?(): Promise<boolean>;
}

function verdictOn({ trouble, contact }: Finding, expectsContact: boolean): Verdict {
  if (trouble) return { tone: 'bad', words: troubleAdvice[trouble] };
  if (expectsContact && !contact) {
    const words = phrase(
      'The controller answers, but its door contact gave no reading. A home’s contact is never shown.',
      '控制器已连通，但未读到门磁状态。入户门的门磁状态不会显示。',
    );
    return { tone: 'caution', words };
  }
  const answers = phrase('The controller answers', '控制器已连通');
  return { tone: 'good', words: joinPhrases([answers, contact && doorContactNames[contact]]) };
}

/** Has the gateway try these settings, saved or not, without opening the door. */
export function ConnectionTest({ doorId, controller, isValid }: ConnectionTestProps): ReactElement {
  const { driver, gatewayId = null, settings = {} } = controller;
  const body = { doorId, driver, gatewayId, settings };
  const subject = JSON.stringify(body);
  const [last, setLast] = useState<(Verdict & { subject: string }) | null>(null);

  async function judge(): Promise<Verdict | null> {
    if (isValid && !(await isValid())) return null;
    return call(doorHealthApi.check, { body }).then(
      finding => verdictOn(finding, Boolean(settings.contact || settings.contactTopic)),
      (error: unknown) => ({ tone: 'bad', words: wordsFor(error) }),
    );
  }

  const test = useAction(judge, { onDone: verdict => setLast(verdict && { ...verdict, subject }) });
  return (
    <Stack>
      {/* A verdict holds only for the settings that were tested. */}
      {last?.subject === subject && !test.isBusy && (
        <Callout
          tone={last.tone}
          words={last.words}
          {...(last.tone === 'good' && { icon: 'check-circle' })}
        />
      )}
      <ActionButton
        variant="outline"
        icon="cable"
        label={phrase('Test the connection', '测试连接')}
        busy={test.isBusy}
        onPress={test.run}
      />
    </Stack>
  );
}
