import type { RootScreenProps } from '../../../navigation/routes';
import { CustomerPane } from '../components/CustomerPane';

export function CustomerScreen({ route, navigation }: RootScreenProps<'Customer'>) {
  return <CustomerPane customerId={route.params.customerId} onBack={() => navigation.goBack()} />;
}
