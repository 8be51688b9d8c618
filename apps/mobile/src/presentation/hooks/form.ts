import { explainIssue } from '@smart-community/core/api/explain';
import { useEffect, useRef, useState } from 'react';
import {
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import { v4 as randomId } from 'uuid';
import type { z } from 'zod';
import { accountStorage } from '../../data/account-storage';
import { refreshReplies } from '../../data/cache';
import { ApiFailure, wordsFor } from '../../domain/failure';
import { showToast } from '../stores/feedback';
import { useSay, type Wording } from './appearance';

export interface Form<Values extends FieldValues> extends UseFormReturn<Values> {
  submit(): Promise<void>;
  /** Why the last submit failed, when no single field is to blame. */
  failure: Wording | null;
  /** Present while the fields hold a restored draft. */
  discardDraft: (() => void) | null;
}

interface FormSpec<Values extends FieldValues, Result> {
  /** The route's own body schema, or one built from its fields, so that each rule is written once. */
  schema: z.ZodType<unknown, Values>;
  defaults: NoInfer<DefaultValues<Values>>;
  /** Keeps what was typed under this name until it is sent. */
  draft?: string;
  /** Fields that a draft must not hold, such as passwords. */
  secret?: (keyof Values)[];
  /** Gets the fields as typed. `requestId` stays the same across retries. */
  send(values: Values, requestId: string): Promise<Result>;
  success?: Wording;
  onDone?(result: Result): void;
}

interface Draft<Values> {
  values: Values;
  requestId: string;
}

export function useApiForm<Values extends FieldValues, Result>(spec: FormSpec<Values, Result>): Form<Values> {
  const say = useSay();
  const [failure, setFailure] = useState<Wording | null>(null);
  const [isRestored, setRestored] = useState(false);
  const [firstId] = useState(() => randomId());
  const requestId = useRef(firstId);
  const isSending = useRef(false);
  const draft = spec.draft && `draft.${spec.draft}`;
  const secretNames = JSON.stringify(spec.secret ?? []);

  const form = useForm<Values>({
    defaultValues: spec.defaults,
    resolver: values => {
      const issues = spec.schema.safeParse(values).error?.issues ?? [];
      if (issues.length === 0) return { values, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const issue of [...issues].reverse()) {
        set(errors, issue.path.join('.') || 'form', { type: issue.code, message: say(explainIssue(issue)) });
      }
      return { values: {}, errors };
    },
  });

  useEffect(() => {
    if (!draft) return;
    let isTouched = false;
    void accountStorage.read<Draft<Values>>(draft).then(saved => {
      if (!saved || isTouched) return;
      requestId.current = saved.requestId;
      form.reset({ ...form.getValues(), ...saved.values }, { keepDefaultValues: true });
      setRestored(true);
    });
    const secret = JSON.parse(secretNames) as string[];
    return form.subscribe({
      formState: { values: true },
      callback: ({ values, name }) => {
        if (!name) return;
        isTouched = true;
        const kept = Object.fromEntries(Object.entries(values).filter(([field]) => !secret.includes(field)));
        void accountStorage.write(draft, { values: kept, requestId: requestId.current });
      },
    });
  }, [draft, form, secretNames]);

  function dropDraft(): void {
    if (draft) void accountStorage.remove(draft);
    requestId.current = randomId();
    setRestored(false);
  }

  async function send(values: Values): Promise<void> {
    try {
      const result = await spec.send(values, requestId.current);
      dropDraft();
      if (spec.success) showToast(spec.success);
      spec.onDone?.(result);
      void refreshReplies();
    } catch (error) {
      const field = error instanceof ApiFailure ? (error.field as Path<Values> | undefined) : undefined;
      if (field && form.getValues(field) !== undefined)
        form.setError(field, { message: say(wordsFor(error)) }, { shouldFocus: true });
      else setFailure(wordsFor(error));
    }
  }

  async function submit(): Promise<void> {
    if (isSending.current) return;
    isSending.current = true;
    setFailure(null);
    await form.handleSubmit(send)();
    isSending.current = false;
  }

  const discardDraft = (): void => {
    dropDraft();
    form.reset(spec.defaults);
  };
  return { ...form, submit, failure, discardDraft: isRestored ? discardDraft : null };
}
