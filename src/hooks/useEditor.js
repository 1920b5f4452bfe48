import { useRef, useState } from 'react';
import { useCommand } from './useCommand';
import { useValidatedForm } from './useValidatedForm';

/**
 * The state of an EditorScreen. `submitForm(onValid)` validates the form.
 * `finishWith(command, ...args)` runs a command and closes the screen if it
 * succeeds. From then on `submitForm` does nothing, so a double tap writes once.
 */
export const useEditor = (defaultValues, validate) => {
  const form = useValidatedForm(defaultValues, validate);
  const runCommand = useCommand();
  const isFinishing = useRef(false);
  const [isFinished, setIsFinished] = useState(false);

  const submitForm = onValid =>
    form.handleSubmit(async values => {
      if (!isFinishing.current) {
        await onValid(values);
      }
    })();

  const finishWith = async (command, ...args) => {
    isFinishing.current = true;
    const { ok } = await runCommand(command, ...args);
    isFinishing.current = ok;
    setIsFinished(ok);
    return ok;
  };

  return { form, isFinished, submitForm, finishWith };
};
