import {useFormik, type FormikErrors} from 'formik';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ValidationError, type ValidateOptions} from 'yup';
import {changedFields} from '../../models/collections';
import {reasonOfInvalid, type FormContext} from '../../models/fields';
import type {Reason} from '../../models/refusal';
import {useOverlays} from '../components/overlays/overlayContext';
import {useFormat} from '../context/localeContext';
import {draftKept} from '../features/drafts/draftsSlice';
import {draftOf, withDraft} from '../features/drafts/formDraft';
import {reasonOf} from '../services/failure.service';
import {useAppStore} from '../store';

interface Options<Typed, Valid, Intent> {
  schema: {
    validateSync(typed: unknown, options: ValidateOptions<FormContext>): Valid;
  };
  /** Read once, when the form opens. Numbers are text. */
  initial: Typed;
  /** Whatever it throws is shown as `failure`, and the input stays. */
  save(valid: Valid, intent: Intent): Promise<unknown>;
  /** Keeps what was typed across a restart. */
  draftKey?: string;
  /** `initial` holds suggestions that move, such as today, so a draft keeps every field. */
  keepsWhole?: boolean;
}

export function useForm<Typed extends object, Valid, Intent = void>({
  schema,
  initial,
  save,
  draftKey,
  keepsWhole,
}: Options<Typed, Valid, Intent>) {
  const {t} = useTranslation();
  const format = useFormat();
  const store = useAppStore();
  const [saved, setSaved] = useState(initial);
  const [restored] = useState(() =>
    draftKey
      ? withDraft(initial, store.getState().drafts.byForm[draftKey])
      : initial,
  );
  const [refusal, setRefusal] = useState<Reason | null>(null);
  const running = useRef<{intent: Intent} | null>(null);

  const {toast} = useOverlays();
  const isGone = useRef(false);
  useEffect(() => {
    isGone.current = false;
    return () => {
      isGone.current = true;
    };
  }, []);

  const read = (typed: Typed) =>
    schema.validateSync(typed, {
      abortEarly: false,
      context: {decimalSign: format.decimalSign},
    });

  function errorsOf(typed: Typed) {
    const errors: Record<string, string> = {};
    try {
      read(typed);
    } catch (thrown) {
      if (!(thrown instanceof ValidationError)) {
        throw thrown;
      }
      for (const error of thrown.inner) {
        const [name = ''] = (error.path ?? '').split(/[.[]/);
        errors[name] ??= format.reason(reasonOfInvalid(error));
      }
    }
    return errors as FormikErrors<Typed>;
  }

  function dropDraft() {
    if (draftKey) {
      store.dispatch(draftKept({key: draftKey, fields: {}}));
    }
  }

  const formik = useFormik<Typed>({
    initialValues: restored,
    validate: errorsOf,
    // Errors are worked out below from the values shown, so they never lag.
    validateOnChange: false,
    validateOnBlur: false,
    async onSubmit(typed) {
      try {
        if (
          running.current &&
          (await save(read(typed), running.current.intent)) !== NOT_SAVED
        ) {
          setSaved(typed);
          dropDraft();
        }
      } catch (thrown) {
        const reason = reasonOf(thrown);
        setRefusal(reason);
        // The user left during a slow save, and must still learn that it failed.
        if (isGone.current && reason.code !== 'common.refusals.signedOut') {
          toast({
            text: `${t('common.notSaved')} ${format.reason(reason)}`,
            tone: 'danger',
          });
        }
      }
    },
  });

  const {values, touched, submitCount} = formik;
  useEffect(() => {
    if (draftKey) {
      store.dispatch(
        draftKept({key: draftKey, fields: draftOf(saved, values, keepsWhole)}),
      );
    }
  }, [store, draftKey, keepsWhole, saved, values]);

  const errors: Partial<Record<keyof Typed, unknown>> = errorsOf(values);
  const isValid = Object.keys(errors).length === 0;
  const blocked = submitCount > 0 && !isValid ? t('common.checkFields') : null;

  function set(changes: Partial<Typed> | ((typed: Typed) => Partial<Typed>)) {
    setRefusal(null);
    formik.setFormikState(state => ({
      ...state,
      values: {
        ...state.values,
        ...(typeof changes === 'function' ? changes(state.values) : changes),
      },
    }));
  }

  async function submit(intent: Intent) {
    if (!running.current) {
      running.current = {intent};
      setRefusal(null);
      await formik.submitForm().finally(() => (running.current = null));
    }
  }

  const failure = refusal && format.reason(refusal);
  return {
    values,
    set,
    /** The values as `save` would get them, or null while any is wrong. */
    valid: isValid ? read(values) : null,
    saving: formik.isSubmitting,
    unsaved: Object.keys(changedFields(saved, values)).length > 0,
    refusal,
    failure,
    /** For a long form, whose wrong field may be out of view. */
    blocked,
    /** The props of its `SendButton`. */
    sending: {busy: formik.isSubmitting, failure, onPress: submit},
    submit,
    dropDraft,

    reset(typed: Typed) {
      setSaved(typed);
      formik.resetForm({values: typed});
    },

    /** The props of one input. */
    field<Name extends keyof Typed & string>(name: Name) {
      const error = errors[name];
      const isDue = submitCount > 0 || (touched[name] && !!values[name]);
      return {
        value: values[name],
        onChange: (value: Typed[Name]) =>
          set(typed => ({...typed, [name]: value})),
        onBlur: () => {
          formik.setFieldTouched(name);
        },
        error: isDue && typeof error === 'string' ? error : undefined,
      };
    },
  };
}

/** What `save` returns when the user backed out of a question. */
export const NOT_SAVED = Symbol('not saved');

export type Form<Typed extends object> = Pick<
  ReturnType<typeof useForm<Typed, unknown>>,
  'values' | 'set' | 'field'
>;
