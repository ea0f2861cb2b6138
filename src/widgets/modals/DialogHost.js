import PropTypes from 'prop-types';
import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useImperativeHandle,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import { Inert } from '../Inert';
import { ChoiceDialog } from './ChoiceDialog';
import { ConfirmDialog } from './ConfirmDialog';
import { DateDialog } from './DateDialog';
import { PromptDialog } from './PromptDialog';

const DialogContext = createContext(null);

/**
 * `confirm`, `choose`, `prompt` and `pickDate` each take their dialog's props and resolve to its
 * answer, or to undefined when it is dismissed. `menu(title, items)` runs the chosen item's
 * `onPress`; falsy items are left out. `dismiss()` closes whichever is open, and `isPrompting()`
 * says whether that would lose typed text.
 */
export const useDialogs = () => use(DialogContext);

const createDialogs = setOpen => {
  let latest = null;
  let opener = null;

  const show = Dialog => props =>
    new Promise(resolve => {
      latest?.onDismiss();
      opener ??= globalThis.document?.activeElement;
      Keyboard.dismiss();
      const onAnswer = answer => {
        setOpen(current => (current?.onAnswer === onAnswer ? null : current));
        if (latest?.onAnswer === onAnswer) latest.isAnswered = true;
        resolve(answer);
      };
      const key = (latest?.key ?? 0) + 1;
      latest = { key, Dialog, props, onAnswer, onDismiss: () => onAnswer(undefined) };
      setOpen(latest);
    });
  const choose = show(ChoiceDialog);

  return {
    choose,
    confirm: show(ConfirmDialog),
    prompt: show(PromptDialog),
    pickDate: show(DateDialog),
    dismiss: () => latest?.onDismiss(),
    isPrompting: () => latest?.Dialog === PromptDialog && !latest.isAnswered,
    menu: async (title, items) => {
      const options = items.filter(Boolean).map((item, value) => ({ ...item, value }));
      return options[await choose({ title, options })]?.onPress();
    },
    // In a browser, the keyboard's focus goes back to the control that opened the dialog, unless the
    // answer has put it elsewhere.
    returnFocus: () => {
      if (opener && !opener.ownerDocument.body.matches(':focus-within')) {
        opener.focus({ preventScroll: true });
      }
      opener = null;
    },
  };
};

/** Draws one dialog at a time over its children. Unlike a native modal, the lock can cover it. */
export const DialogHost = ({ ref, children }) => {
  const [open, setOpen] = useState(null);
  const [dialogs] = useState(() => createDialogs(setOpen));
  useImperativeHandle(ref, () => dialogs);
  // Making the page inert and moving the focus each restyle it, so both follow the frame that the
  // user waits for. The scrim already stops taps.
  const wasOpen = useDeferredValue(!!open);
  useEffect(() => {
    if (!open && !wasOpen) dialogs.returnFocus();
  }, [open, wasOpen, dialogs]);

  return (
    <DialogContext value={dialogs}>
      <Inert isInert={!!open && wasOpen}>{children}</Inert>
      {open && (
        <open.Dialog
          key={open.key}
          {...open.props}
          onAnswer={open.onAnswer}
          onDismiss={open.onDismiss}
        />
      )}
    </DialogContext>
  );
};

DialogHost.propTypes = { ref: PropTypes.object, children: PropTypes.node };
