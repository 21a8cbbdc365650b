import { SplitView } from '../../../navigation/SplitView';
import { SendLogPane } from '../components/SendLogPane';
import { TemplatePane } from '../components/TemplatePane';
import { SEND_LOG_ID, TriggerList } from '../components/TriggerList';

export function MessagesScreen() {
  return (
    <SplitView
      list={<TriggerList />}
      renderDetail={id => (id === SEND_LOG_ID ? <SendLogPane /> : <TemplatePane trigger={id} />)}
      placeholder={<SendLogPane />}
    />
  );
}
