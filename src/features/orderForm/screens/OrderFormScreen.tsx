import { SplitView } from '../../../navigation/SplitView';
import { FormBuilderPane } from '../components/FormBuilderPane';
import { FormPreviewPane } from '../components/FormPreviewPane';
import { useFormDraft } from '../hooks/useFormDraft';

export function OrderFormScreen() {
  const draft = useFormDraft();
  const preview = <FormPreviewPane draft={draft} />;

  return (
    <SplitView
      widePane="list"
      list={<FormBuilderPane draft={draft} />}
      placeholder={preview}
      renderDetail={() => preview}
    />
  );
}
