import { categoryNames, type ServicePhone } from '@smart-community/core/directory/entries';
import {
  directoryManageApi as api,
  entryInput,
  type EntryInput,
} from '@smart-community/core/directory/manage';
import { phrase } from '@smart-community/core/phrase';
import { useMemo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { call } from '../../../../data/api';
import { ActionButton } from '../../../components/Buttons';
import {
  ChoiceField,
  DraftNote,
  SubmitButton,
  TextField,
  ToggleField,
} from '../../../components/forms/Fields';
import { WeeklyHoursField } from '../../../components/forms/WeeklyHoursField';
import { Panel, Section } from '../../../components/Layout';
import { Page } from '../../../components/Page';
import { optionsOf } from '../../../components/Pills';
import { RowGroup } from '../../../components/Rows';
import { Loaded, Message } from '../../../components/States';
import { useAction } from '../../../hooks/action';
import { useApiForm, type Form } from '../../../hooks/form';
import { useGo, type Screens } from '../../../navigation/types';
import { callNumber } from '../calls';
import { useEntries, useListings } from '../listings';
import { PhoneRow } from '../PhoneRow';
import { BuildingsField, FallbackField } from './ChoiceFields';
import { HolidayFields, NumberFields, OtherNumberFields, RotaFields } from './ListFields';

const NEW = 'new';

const blank: EntryInput = {
  label: '',
  number: '',
  extension: '',
  membersOnly: false,
  category: 'other',
  emergency: false,
  note: '',
  buildings: [],
  hours: [],
  holidays: [],
  fallbackId: null,
  otherNumbers: [],
  rota: [],
};

interface EditorProps {
  id: string;
  entries: ServicePhone[];
}

/** The entry's row as a resident would see it at this moment, fallback and rota included. */
function RowPreview({ form, id, entries }: EditorProps & { form: Form<EntryInput> }): ReactElement | null {
  const typed = useWatch({ control: form.control });
  const edited = useMemo(() => {
    const details = entryInput.safeParse(typed).data;
    const unsaved = { id, communityId: '', pinyin: '', order: 0, checkedAt: '' };
    return details && [{ ...details, ...unsaved }, ...entries.filter(entry => entry.id !== id)];
  }, [typed, id, entries]);
  const [listing] = useListings(edited);
  if (!listing) return null;
  return (
    <Section title={phrase('What residents see now', '住户现在看到的样子')}>
      <RowGroup>
        <PhoneRow listing={listing} onCall={({ line }) => callNumber(line)} />
      </RowGroup>
    </Section>
  );
}

function Editor({ id, entries }: EditorProps): ReactElement {
  const go = useGo();
  const entry = entries.find(other => other.id === id);
  const params = { id };
  const form = useApiForm<EntryInput, ServicePhone>({
    schema: entryInput,
    defaults: entry ?? blank,
    draft: `phone.${id}`,
    send: (body, requestId) =>
      id === NEW ? call(api.create, { body: { ...body, requestId } }) : call(api.update, { params, body }),
    success: phrase('Saved', '已保存'),
    onDone: () => go.goBack(),
  });
  const deletion = phrase('Delete this number', '删除此电话');
  const remove = useAction(() => call(api.remove, { params }), {
    ask: {
      title: phrase(`Delete ${entry?.label}?`, `删除${entry?.label}？`),
      action: deletion,
      isDestructive: true,
    },
    onDone: () => go.goBack(),
  });
  return (
    <Page
      title={id === NEW ? phrase('Add a number', '添加电话') : phrase('Edit the number', '编辑电话')}
      footer={<SubmitButton form={form} label={phrase('Save', '保存')} />}
    >
      <DraftNote form={form} />
      <Panel>
        <TextField form={form} name="label" label={phrase('Name', '名称')} />
        <NumberFields form={form} at="" />
        <ChoiceField
          form={form}
          name="category"
          label={phrase('Category', '分类')}
          hint={phrase(
            'Home’s Guard button calls Security, or else the Office.',
            '首页的门岗按钮会拨打安保电话，无人值班时拨打物业。',
          )}
          options={optionsOf(categoryNames)}
        />
        <ToggleField
          form={form}
          name="emergency"
          label={phrase('Emergency number', '紧急电话')}
          hint={phrase('Shown on top, in red', '以红色显示在最上方')}
        />
        <TextField form={form} name="note" label={phrase('Note (optional)', '备注（选填）')} />
        <BuildingsField form={form} />
      </Panel>
      <RowPreview {...{ form, id, entries }} />
      <Panel>
        <WeeklyHoursField
          form={form}
          name="hours"
          label={phrase('Hours', '服务时间')}
          hint={phrase('Without hours, it answers day and night.', '不设时段即为全天接听。')}
        />
        <HolidayFields form={form} />
        <FallbackField form={form} others={entries.filter(other => other !== entry)} />
      </Panel>
      <Panel>
        <OtherNumberFields form={form} />
        <RotaFields form={form} />
      </Panel>
      {entry && <ActionButton variant="danger" label={deletion} busy={remove.isBusy} onPress={remove.run} />}
    </Page>
  );
}

export default function EntryEditorPage({ id = NEW }: Screens['DirectoryEditor']): ReactElement {
  const entries = useEntries();
  if (entries.data && (id === NEW || entries.data.some(entry => entry.id === id))) {
    return <Editor id={id} entries={entries.data} />;
  }
  return (
    <Page title={phrase('Edit the number', '编辑电话')}>
      <Loaded reply={entries}>
        {() => <Message icon="delete" title={phrase('This number was deleted', '此电话已被删除')} />}
      </Loaded>
    </Page>
  );
}
