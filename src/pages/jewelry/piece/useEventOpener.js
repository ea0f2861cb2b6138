import { useTranslation } from 'react-i18next';

import { giversOf } from '../../../records';
import { useDialogs } from '../../../widgets';

/** Returns a function that gives what a tap on an event of the piece's history does, if anything. */
export const useEventOpener = (piece, { remadeInto, originals }, actions) => {
  const { t } = useTranslation('piece');
  const { menu } = useDialogs();

  const editOrRemove = (onEdit, onRemove) => [
    { label: t('common:edit'), icon: 'pencil-outline', onPress: onEdit },
    { label: t('history.remove'), icon: 'delete-outline', isDestructive: true, onPress: onRemove },
  ];
  const toPerson = name => ({ label: name, onPress: () => actions.openPerson(name) });
  const toPiece = ({ id, name }) => ({ label: name, onPress: () => actions.openPiece(id) });

  const editsOf = ({ kind, stay, source }) => {
    if (stay) {
      return editOrRemove(
        () => actions.editStay({ stay }),
        () => actions.removeStay(stay)
      );
    }
    if (kind === 'note') {
      return editOrRemove(
        () => actions.editNote({ note: source }),
        () => actions.removeNote(source)
      );
    }
    return kind === 'appraised'
      ? [{ onPress: () => actions.editAppraisal({ appraisal: source }) }]
      : [];
  };

  const choicesOf = event => {
    const { kind, who } = event;
    if (kind === 'received') return giversOf(piece).map(toPerson);
    if (kind === 'given' && who) return [toPerson(who)];
    if (kind === 'made') return originals.map(toPiece);
    if (kind === 'remade' && remadeInto) return [toPiece(remadeInto)];
    return piece.deleted ? [] : editsOf(event);
  };

  return (event, title) => {
    const choices = choicesOf(event);
    return choices.length > 1 ? () => menu(title, choices) : choices[0]?.onPress;
  };
};
