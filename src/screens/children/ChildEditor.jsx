import { useTranslation } from 'react-i18next';
import { createChild, deleteChild, updateChild } from '../../commands/children';
import ChildFields from '../../components/ChildFields';
import DeleteButton from '../../components/DeleteButton';
import EditorScreen from '../../components/EditorScreen';
import { useManagedChild } from '../../context/ManagedChildProvider';
import { getDefaultAvatar } from '../../domain/avatars';
import { validateChild } from '../../domain/validation';
import { useEditor } from '../../hooks/useEditor';

/** Edits `params.child`, or creates a child. */
const ChildEditor = ({ route }) => {
  const { t } = useTranslation();
  const child = route.params?.child;
  const { profiles } = useManagedChild();
  const editor = useEditor(
    child ?? { name: '', ...getDefaultAvatar(profiles) },
    validateChild,
  );

  const saveChild = draft =>
    child
      ? editor.finishWith(updateChild, child.id, draft)
      : editor.finishWith(createChild, draft);

  return (
    <EditorScreen
      title={t(child ? 'children.edit' : 'children.add')}
      editor={editor}
      saveTestID="child-save"
      onSave={saveChild}
    >
      <ChildFields />
      {child && (
        <DeleteButton
          label={t('children.delete')}
          title={t('children.deleteTitle', { name: child.name })}
          message={t('children.deleteMessage')}
          onDelete={() => editor.finishWith(deleteChild, child.id)}
        />
      )}
    </EditorScreen>
  );
};

export default ChildEditor;
